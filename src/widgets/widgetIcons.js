// The Android widget draws SVG text, not components. The shapes are Lucide's (ISC licence), as in the app's chips.
const SHIFT_ICON_SHAPES = {
    day: '<circle cx="12" cy="12" r="4"/><path d="M12 2v2M12 20v2M4.93 4.93l1.41 1.41M17.66 17.66l1.41 1.41M2 12h2M20 12h2M6.34 17.66l-1.41 1.41M19.07 4.93l-1.41 1.41"/>',
    night: '<path d="M12 3a6 6 0 0 0 9 9 9 9 0 1 1-9-9Z"/>',
    dayWork:
        '<rect x="2" y="6" width="20" height="14" rx="2"/><path d="M12 11v4M14 13h-4M16 6V4a2 2 0 0 0-2-2h-4a2 2 0 0 0-2 2v2M18 6v14M6 6v14"/>',
};

export function buildShiftIconSvg(type, color) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g fill="none" stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">${SHIFT_ICON_SHAPES[type]}</g></svg>`;
}

/** The app's mark, as in assets/mark.svg, on a rounded tile. */
export function buildMarkSvg({ inverseSurface, inverseAccent, onInverse }) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-30 -30 160 160"><rect x="-30" y="-30" width="160" height="160" rx="44" fill="${inverseSurface}"/><path d="M47 2A47 48 0 0 0 47 98Z" fill="${inverseAccent}"/><path d="M53 2A47 48 0 0 1 53 98A62 62 0 0 0 53 2Z" fill="${onInverse}"/></svg>`;
}
