import { PALETTES } from '@/theme/tokens';

// Tablets, up to 1024 wide, still get the app alone.
const FRAMED_FROM = 1100;

const { page, card, border, text, muted, link } = PALETTES.dark;

const FRAME = `
  <style>
    body { display: flex; align-items: center; justify-content: center; gap: 56px; background: ${card}; color: ${text}; font: 16px system-ui; }
    iframe { width: 390px; height: min(844px, 100vh - 48px); border: 10px solid ${page}; border-radius: 40px; outline: 1px solid ${border}; }
    aside { display: grid; gap: 12px; width: 280px; }
    p { margin: 0; color: ${muted}; }
    a { padding: 12px; border: 1px solid ${border}; border-radius: 12px; color: ${link}; text-decoration: none; }
  </style>
  <iframe name="phone" title="Rendefrete"></iframe>
  <aside lang="en">
    <h1>Rendefrete</h1>
    <p>Each link replaces the records stored in this browser.</p>
    <a target="phone" href="/?data=sample">Three trucks, one year</a>
    <a target="phone" href="/?data=driver">One truck, five years</a>
    <a target="phone" href="/?data=fleet">Twenty trucks, five years</a>
    <a target="phone" href="/?data=empty" id="reset">Reset to a new phone</a>
    <label><input type="checkbox"> Offline: Google is out of reach</label>
  </aside>`;

export function isWideWindow(): boolean {
  return window === window.top && innerWidth >= FRAMED_FROM;
}

/** An iframe, so that the app measures a phone's window and its sheets stay inside. */
export function showPhoneFrame(): void {
  document.body.innerHTML = FRAME;
  document.querySelector('iframe')?.setAttribute('src', `/${location.search}`);
  history.replaceState(null, '', '/');
  document.querySelector('#reset')?.addEventListener('click', () => localStorage.clear());

  const offline = document.querySelector('input');
  const tellServer = () => void (document.cookie = `offline=${offline?.checked}`);
  offline?.addEventListener('change', tellServer);
  tellServer();
}
