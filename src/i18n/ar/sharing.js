export const sharing = {
    export: 'تصدير',
    title: 'تصدير {{month}}',
    notesExcluded: 'ملاحظاتك لا تظهر في أي ملف.',
    nothingToExport: 'لا يوجد ما يُصدَّر في {{month}}',
    formats: {
        pdf: { title: 'سجل الحضور (PDF)', subtitle: 'الورديات والبصمات والإجازات، للطباعة' },
        calendar: { title: 'ملف تقويم (ICS)', subtitle: 'الورديات والإجازات، لتطبيق التقويم' },
        text: { title: 'نص للمحادثة', subtitle: 'وردياتك، كل وردية في سطر' },
    },
    chatHeading: 'ورديات {{name}} في {{month}}',
    shiftNames: { day: 'وردية نهار', night: 'وردية ليل', dayWork: 'عمل يومي' },
    report: {
        title: 'سجل الحضور',
        selfRecorded: 'تسجيل ذاتي',
        hours: 'الساعات',
        clockIns: 'البصمات',
        vacationDays: 'أيام الإجازة',
        shift: 'الوردية',
        disclaimer: 'سجّل طبيب الامتياز هذه الأوقات بنفسه في تطبيق وردية، وليست صادرة عن جهاز البصمة بالمستشفى.',
        legend: '«معدَّل» تعني أن الوقت أُدخل أو غُيّر يدويًا، وباقي الأوقات من ساعة الهاتف. البصمة التي تنهي وردية ممتدة إلى اليوم التالي تُحسب ليوم بدايتها.',
        createdAt: 'أُنشئ في {{date}} الساعة {{time}}.',
    },
};
