export const validation = {
    date: 'Choose a date.',
    time: 'Choose a time.',
    noteLength: 'Keep the note to 200 characters.',
    departmentLength: 'Keep the department to 40 characters.',
    departmentRequired: 'Enter a department.',
    allowance: 'Enter a whole number of days from 0 to 60.',
    nameRequired: 'Enter your name.',
    nameLength: 'Keep your name to 40 characters.',
    programmeRequired: 'Choose your programme.',
};
