// Lucide's sun, moon, briefcase-medical and tree-palm (ISC licence), each redrawn as one path on a 24-point grid.
// Every SVG shape is a native view, and a month grid draws about thirty icons.
export const CHIP_ICON_PATHS = {
    day: 'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M19 19l-1.4-1.4M5 19l1.4-1.4M19 5l-1.4 1.4',
    night: 'M12 3a6 6 0 0 0 9 9 9 9 0 1 1-9-9Z',
    dayWork:
        'M4 6h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2M8 6V4a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v2M12 10v6M9 13h6',
    vacation:
        'M13 8C12 2 3 2 2 8h9M13 7c3-2 9-1 9 4h-8M6 9.7c-2.2 2.2-2.4 5.5-.4 7.4l7.7-7.7c-2-2-5.2-1.8-7.3.3M11 15.5c.5 2.5-.2 4.5-1 6.5h4c2-5.5-.5-12-1-14',
};
