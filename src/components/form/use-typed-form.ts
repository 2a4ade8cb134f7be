import { useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useLocale, type Locale } from '@/i18n/locale';

import type { Rule } from './rules';

export type Rules = Record<string, Rule<unknown>>;
export type Values<Declared> = {
  [Name in keyof Declared]: Declared[Name] extends Rule<infer Value> ? Value : never;
};

/** Every input holds text, so that whatever was typed stays, right or wrong. */
export type Typed = Record<string, string>;

/** Ties an input to its form. */
export interface Binding {
  name: string;
  rule: Rule<unknown>;
  form: Pick<UseFormReturn<Typed>, 'control' | 'trigger' | 'clearErrors'>;
}

export interface TypedForm<Declared> {
  fields: Record<keyof Declared, Binding>;
  /** What is understood so far. An empty or wrong input is absent. */
  values: Partial<Values<Declared>>;
  typed: Typed;
  isChanged: boolean;
  /** What is understood this instant, or would be with some inputs typed otherwise. */
  valuesNow(edits?: Typed): Partial<Values<Declared>>;
  set(values: Partial<Values<Declared>>): void;
  /** Shows a problem beside an input, and goes to it. */
  refuse(name: keyof Declared & string, problem: string): void;
  /** Checks the inputs that are on screen, and calls back only if all are right. */
  submit(onValid: (values: Values<Declared>) => unknown): Promise<unknown>;
  /** Marks the work as done: it is saved no more, and leaving asks nothing. */
  close(): void;
  isClosed(): boolean;
}

function showAll(rules: Rules, values: Record<string, unknown>, locale: Locale): Typed {
  const shown: Typed = {};
  for (const [name, rule] of Object.entries(rules)) {
    const value = values[name];
    shown[name] = value === undefined || value === null ? '' : rule.show(value, locale);
  }
  return shown;
}

function readAll<Declared extends Rules>(rules: Declared, typed: Typed, locale: Locale): Values<Declared> {
  const values: Record<string, unknown> = {};
  for (const [name, rule] of Object.entries(rules)) {
    const reading = rule.read(typed[name] ?? '', locale);
    values[name] = 'value' in reading ? reading.value : undefined;
  }
  return values as Values<Declared>;
}

/** `draft` brings back what was typed before the app was killed. */
export function useTypedForm<Declared extends Rules>(
  rules: Declared,
  initial: Partial<Values<Declared>>,
  draft?: Typed,
): TypedForm<Declared> {
  const locale = useLocale();
  const [untouched] = useState(() => showAll(rules, initial, locale));
  const form = useForm<Typed>({ defaultValues: { ...untouched, ...draft }, reValidateMode: 'onSubmit' });
  const typed = useWatch({ control: form.control }) as Typed;
  const [fields] = useState(() =>
    Object.fromEntries(Object.entries(rules).map(([name, rule]) => [name, { name, rule, form }])),
  );
  const closed = useRef(false);

  return {
    fields: fields as Record<string, Binding> as Record<keyof Declared, Binding>,
    values: readAll(rules, typed, locale),
    typed,
    isChanged: Object.keys(rules).some((name) => typed[name] !== untouched[name]),
    valuesNow: (edits) => readAll(rules, { ...form.getValues(), ...edits }, locale),
    set(values) {
      for (const [name, shown] of Object.entries(showAll(rules, values, locale))) {
        if (!(name in values)) continue;
        form.setValue(name, shown);
        form.clearErrors(name);
      }
    },
    refuse: (name, message) => form.setError(name, { message }, { shouldFocus: true }),
    submit: (onValid) => form.handleSubmit((valid) => onValid(readAll(rules, valid, locale)))(),
    close() {
      closed.current = true;
    },
    isClosed: () => closed.current,
  };
}
