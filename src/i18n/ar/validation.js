export const validation = {
    date: 'اختر تاريخًا.',
    time: 'اختر وقتًا.',
    noteLength: 'الملاحظة لا تزيد على 200 حرف.',
    departmentLength: 'اسم القسم لا يزيد على 40 حرفًا.',
    departmentRequired: 'أدخل اسم القسم.',
    allowance: 'أدخل عددًا صحيحًا من الأيام من 0 إلى 60.',
    nameRequired: 'أدخل اسمك.',
    nameLength: 'الاسم لا يزيد على 40 حرفًا.',
    programmeRequired: 'اختر برنامجك.',
};
