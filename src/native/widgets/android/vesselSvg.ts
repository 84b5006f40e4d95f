import { type Palette, PALETTES } from '@/shared/theme/palette';
import {
  BUBBLES,
  getSurfaceY,
  GLASS_PATH,
  GRADUATIONS_PATH,
  INTERIOR_PATH,
  REFLECTION_PATH,
  VESSEL_HEIGHT,
  VESSEL_WIDTH,
} from '@/shared/theme/vesselGeometry';

const CHECK_PATH = 'M72 141l10 10 19-22';
/** The depth below the surface from which a bubble is drawn. */
const BUBBLE_CLEARANCE = 16;

/** Returns the vessel as a static SVG document. `level` is the total divided by the goal. */
export function createVesselSvg(level: number, palette: Palette): string {
  const hue = level >= 1 ? palette.success : palette.water;
  const y = getSurfaceY(level);
  const bubbles = BUBBLES.filter((bubble) => bubble.y > y + BUBBLE_CLEARANCE).map(
    (bubble) => `<circle cx="${bubble.x}" cy="${bubble.y}" r="${bubble.radius}"/>`,
  );
  const liquid = `<g clip-path="url(#interior)">
    <path d="M0 ${y}q43 -14 86 -2t86 4V276H0Z" fill="${hue.highlight}" opacity="0.45"/>
    <path d="M0 ${y + 2}q43 11 86 -1t86 2V276H0Z" fill="url(#liquid)"/>
    <g fill="#FFFFFF" opacity="0.35">${bubbles.join('')}</g></g>`;
  const check = `<circle cx="86" cy="140" r="31" fill="#FFFFFF" opacity="0.95"/>
    <path d="${CHECK_PATH}" fill="none" stroke="${PALETTES.light.success.text}" stroke-width="7"/>`;

  // Without a width and a height, AndroidSVG renders a square picture.
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${VESSEL_WIDTH}" height="${VESSEL_HEIGHT}"
    viewBox="0 0 ${VESSEL_WIDTH} ${VESSEL_HEIGHT}">
    <defs>
      <clipPath id="interior"><path d="${INTERIOR_PATH}"/></clipPath>
      <linearGradient id="liquid" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${hue.highlight}"/><stop offset="1" stop-color="${hue.fill}"/>
      </linearGradient>
    </defs>
    <g stroke-linecap="round" stroke-linejoin="round">
      <path d="${GLASS_PATH}" fill="${hue.tint}" fill-opacity="0.6" stroke="${hue.highlight}"
        stroke-opacity="0.55" stroke-width="3.5"/>
      ${level > 0 ? liquid : ''}
      <path d="${REFLECTION_PATH}" stroke="#FFFFFF" stroke-opacity="0.3" stroke-width="7"/>
      <path d="${GRADUATIONS_PATH}" stroke="${hue.text}" stroke-opacity="0.45" stroke-width="2.5"/>
      ${level >= 1 ? check : ''}
    </g>
  </svg>`;
}
