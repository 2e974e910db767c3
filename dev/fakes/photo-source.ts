import type { PhotoSource } from '../../services/camera/photo-source';

function drawFloret(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})">
    <path d="M0 0l14 44" stroke="#9DBB6B" stroke-width="18" stroke-linecap="round"/>
    <g fill="#4C7F3F"><circle cx="-22" r="23"/><circle cx="20" cy="-6" r="23"/><circle cx="-4" cy="-22" r="24"/></g>
    <circle cx="-2" cy="-4" r="19" fill="#5C9149"/>
  </g>`;
}

function drawGrain(index: number): string {
  const distance = 9 * Math.sqrt(index);
  return `<ellipse cx="${distance}" rx="4" ry="9" fill="#FFFDF6" transform="rotate(${index * 137.5})"/>`;
}

const MEAL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">
  <rect width="800" height="600" fill="#C9A57C"/>
  <path d="M0 120h800M0 300h800M0 480h800" stroke="#B8936A" stroke-width="3"/>
  <path d="M92 150v310M708 150v310" stroke="#E4E2DC" stroke-width="16" stroke-linecap="round"/>
  <circle cx="406" cy="310" r="262" fill="#A9855D"/>
  <circle cx="400" cy="300" r="260" fill="#F4F1E8"/>
  <circle cx="400" cy="300" r="212" fill="#DDE5DE"/>
  <g transform="translate(315 225)">
    <circle r="96" fill="#EFE7D2"/>${Array.from({ length: 95 }, (_, index) => drawGrain(index)).join('')}
  </g>
  <g transform="translate(385 395) rotate(-12)">
    <rect x="-130" y="-50" width="260" height="100" rx="34" fill="#E8875C"/>
    <path d="M-90-38q18 38 0 76M-45-42q18 42 0 84M0-42q18 42 0 84M45-42q18 42 0 84M88-38q18 38 0 76"
      fill="none" stroke="#F6BE9E" stroke-width="6" stroke-linecap="round"/>
  </g>
  ${drawFloret(470, 170)}${drawFloret(545, 245)}${drawFloret(465, 262)}
</svg>`;

/** A drawing of salmon, rice and broccoli on a plate. */
export const SAMPLE_PHOTO_URI = `data:image/svg+xml;base64,${btoa(MEAL_SVG)}`;

export function createFakePhotoSource(): PhotoSource {
  return {
    selectPhoto: async () => SAMPLE_PHOTO_URI,
    readBytes: async () => new TextEncoder().encode(MEAL_SVG),
  };
}
