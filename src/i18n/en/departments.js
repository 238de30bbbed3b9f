export const departments = {
    'Internal Medicine': 'Internal Medicine',
    Surgery: 'Surgery',
    Pediatrics: 'Pediatrics',
    'OB-GYN': 'OB-GYN',
    Emergency: 'Emergency',
    'Anesthesia and ICU': 'Anesthesia and ICU',
    'Family Medicine': 'Family Medicine',
    Psychiatry: 'Psychiatry',
    'Medical specialties': 'Medical specialties',
    'Surgical specialties': 'Surgical specialties',
};
