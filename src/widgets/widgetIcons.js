import { CHIP_ICON_PATHS } from '../theme/chipIconPaths';

// The Android widget draws SVG text, not components.
export function buildShiftIconSvg(type, color) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g fill="none" stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"><path d="${CHIP_ICON_PATHS[type]}"/></g></svg>`;
}

/** The app's mark, as in assets/mark.svg, on a rounded tile. */
export function buildMarkSvg({ inverseSurface, inverseAccent, onInverse }) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-30 -30 160 160"><rect x="-30" y="-30" width="160" height="160" rx="44" fill="${inverseSurface}"/><path d="M47 2A47 48 0 0 0 47 98Z" fill="${inverseAccent}"/><path d="M53 2A47 48 0 0 1 53 98A62 62 0 0 0 53 2Z" fill="${onInverse}"/></svg>`;
}
