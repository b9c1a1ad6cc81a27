import type { LensKey } from '@/diagnostics/camera/lenses';

const LANDSCAPE_ZOOMS = { camera_ultrawide: 1, camera_main: 1.7, camera_telephoto: 4.2 };

function drawPine(x: number, scale: number): string {
  return `<path transform="translate(${x} 226) scale(${scale})" fill="#123B3F" d="M0-34l8 14h-4l8 14H2v6h-4v-6h-10l8-14h-4z"/>`;
}

const LANDSCAPE = `
  <rect width="400" height="226" fill="url(#sky)"/>
  <circle cx="262" cy="158" r="26" fill="#FFF3CF" opacity=".3"/>
  <circle cx="262" cy="158" r="16" fill="#FFF3CF"/>
  <path d="M56 112h52M76 121h54M286 104h58M306 113h26" stroke="#FFF" stroke-width="6" stroke-linecap="round" opacity=".35"/>
  <path d="M0 190l48-38 40 26 66-44 62 50 24-10 40 14 56-46 64 46v38H0z" fill="#7470B3"/>
  <path d="M154 134l21 17-13-3-8 8-7-9-15 2zM336 142l18 13-12-1-6 6-6-7-10 2z" fill="#F6ECF7"/>
  <path d="M0 204q60-24 124-2t132 0t144-6v30H0z" fill="#36608A"/>
  <rect y="225" width="400" height="175" fill="url(#lake)"/>
  <path d="M0 222q200-10 400 0v5H0z" fill="#1B5350"/>
  ${[20, 44, 104, 126, 168, 232, 292, 352, 378].map((x, index) => drawPine(x, 0.8 + 0.25 * (index % 3))).join('')}
  <path d="M186 219v-15l14-11 14 11v15z" fill="#D9574A"/>
  <path d="M183 205l17-13 17 13" fill="none" stroke="#FFF" stroke-width="2" stroke-linecap="round"/>
  <path d="M191 207h6v6h-6zM203 207h6v12h-6z" fill="#FFE08A"/>
  <path d="M244 236h36M252 245h22M238 256h44M254 270h18M96 248h40M140 284h52" stroke="#FFF3CF" stroke-width="2" stroke-linecap="round" opacity=".5"/>`;

const PORTRAIT = `
  <rect width="400" height="400" fill="#8CB8C4"/>
  <rect x="28" y="96" width="78" height="110" rx="6" fill="url(#sky)" stroke="#F4F1EA" stroke-width="6"/>
  <path d="M336 260q-40-44-24-86 26 30 24 86q-4-70 26-104 10 54-26 104" fill="#2E7D66"/>
  <path d="M316 256h42l-6 44h-30z" fill="#F4F1EA"/>
  <rect y="300" width="400" height="100" fill="#6C98A8"/>
  <ellipse cx="200" cy="186" rx="64" ry="72" fill="#33243A"/>
  <path d="M96 400v-64q0-72 104-72t104 72v64z" fill="#4B3FA0"/>
  <rect x="182" y="220" width="36" height="62" rx="18" fill="#C08462"/>
  <ellipse cx="200" cy="192" rx="46" ry="55" fill="#DBA07A"/>
  <path d="M150 186q2-58 52-56t48 54q-30-10-42-32-20 28-58 34" fill="#33243A"/>
  <path d="M182 192v4M218 192v4M186 219q14 12 28 0" fill="none" stroke="#33243A" stroke-width="5" stroke-linecap="round"/>`;

const FLOWER = `
  <rect width="400" height="400" fill="#1F6B55"/>
  <path d="M0 400q20-190 190-190-10 170-190 190M400 20q0 170-190 180 20-160 190-180" fill="#34946F"/>
  ${Array.from({ length: 10 }, (_, index) => `<ellipse cx="200" cy="140" rx="19" ry="46" fill="#FFD9E4" opacity=".92" transform="rotate(${36 * index} 200 200)"/>`).join('')}
  <circle cx="200" cy="200" r="26" fill="#FFC23D"/>`;

function drawSubject(lensKey: LensKey): string {
  if (lensKey === 'camera_front') return PORTRAIT;
  if (lensKey === 'camera_extra') return FLOWER;
  return `<g transform="translate(200 200) scale(${LANDSCAPE_ZOOMS[lensKey]}) translate(-200 -200)">${LANDSCAPE}</g>`;
}

function wrapInSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
    <defs>
      <linearGradient id="sky" x2="0" y2="1"><stop offset=".2" stop-color="#5A74C9"/><stop offset=".85" stop-color="#FFC19A"/></linearGradient>
      <linearGradient id="lake" x2="0" y2="1"><stop offset="0" stop-color="#7FA3C9"/><stop offset="1" stop-color="#1F3A63"/></linearGradient>
      <filter id="defocus"><feGaussianBlur stdDeviation="5"/></filter>
    </defs>${content}</svg>`;
}

/** SVG markup of what a working lens shows. */
export function drawScene(lensKey: LensKey, isBlurred: boolean): string {
  const subject = drawSubject(lensKey);
  return wrapInSvg(isBlurred ? `<g filter="url(#defocus)">${subject}</g>` : subject);
}

export function drawSolidColor(color: string): string {
  return wrapInSvg(`<rect width="400" height="400" fill="${color}"/>`);
}
