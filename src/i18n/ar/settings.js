export const settings = {
    language: 'اللغة',
    languages: { system: 'مثل الهاتف', en: 'English', ar: 'العربية' },
};
