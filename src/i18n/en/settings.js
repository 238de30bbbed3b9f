export const settings = {
    language: 'Language',
    languages: { system: 'Same as the phone', en: 'English', ar: 'العربية' },
};
