export const departments = {
    'Internal Medicine': 'الباطنة',
    Surgery: 'الجراحة',
    Pediatrics: 'الأطفال',
    'OB-GYN': 'النساء والتوليد',
    Emergency: 'الطوارئ',
    'Anesthesia and ICU': 'التخدير والرعاية',
    'Family Medicine': 'طب الأسرة',
    Psychiatry: 'النفسية',
    'Medical specialties': 'الباطنة الخاصة',
    'Surgical specialties': 'الجراحة الخاصة',
};
