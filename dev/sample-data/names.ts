export type Place = readonly [city: string, state: string, latitude: number, longitude: number];

export const PLACES: Place[] = [
  ['Rondonópolis', 'MT', -16.5, -54.6],
  ['Sorriso', 'MT', -12.5, -55.7],
  ['Água Boa', 'MT', -14.1, -52.2],
  ['Santos', 'SP', -24, -46.3],
  ['Campinas', 'SP', -22.9, -47.1],
  ['Paranaguá', 'PR', -25.5, -48.5],
  ['Cascavel', 'PR', -25, -53.5],
  ['Rio Verde', 'GO', -17.8, -50.9],
  ['Anápolis', 'GO', -16.3, -49],
  ['Uberlândia', 'MG', -18.9, -48.3],
  ['Contagem', 'MG', -19.9, -44.1],
  ['Dourados', 'MS', -22.2, -54.8],
  ['Itajaí', 'SC', -26.9, -48.7],
  ['Passo Fundo', 'RS', -28.3, -52.4],
  ['Luís Eduardo Magalhães', 'BA', -12.1, -45.8],
  ['Vitória', 'ES', -20.3, -40.3],
];

export const CLIENTS = [
  'Agro Cerrado',
  'Cooperativa Vale Verde',
  'Grãos do Sul',
  'Moinho Três Irmãos',
  'Fertilizantes Planalto',
  'Cerâmica Boa Vista',
  'Atacado Horizonte',
  'Rações Araguaia',
];
export const CARGOES = ['Soja', 'Milho', 'Farelo', 'Adubo', 'Calcário', 'Açúcar', 'Algodão'];
export const TRUCKS = ['Azulão', 'Vermelho', 'Trovão', 'Branquinho', 'Carreta nova', 'Veterano', 'Jacaré'];
export const FIRST_NAMES = ['José', 'Antônio', 'Marcos', 'Cleide', 'Valdir'];
export const SURNAMES = ['Pereira', 'Souza', 'Lima', 'Ramos'];
export const TIRE_BRANDS = ['Michelin', 'Pirelli', 'Goodyear', 'Bridgestone'];

/** The straight line, and a quarter more for the bends. */
export function roadKm(from: Place, to: Place): number {
  return Math.round(Math.hypot((from[2] - to[2]) * 111, (from[3] - to[3]) * 104) * 1.25);
}
