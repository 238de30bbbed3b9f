export const reminders = {
    channels: { shifts: 'تذكيرات الورديات', clockIns: 'تذكيرات البصمة' },
    notification: {
        shiftTitle: {
            day: 'وردية النهار بعد {{lead}}',
            night: 'وردية الليل بعد {{lead}}',
            dayWork: 'العمل اليومي بعد {{lead}}',
        },
        leads: { 30: '30 دقيقة', 60: 'ساعة', 120: 'ساعتين', 720: '12 ساعة' },
        clockInTitle: { morning: 'سجّل بصمة الصباح', evening: 'سجّل بصمة المساء' },
        shiftStart: 'تبدأ الوردية ({{type}}) الساعة {{time}}',
        shiftEnd: 'تنتهي الوردية ({{type}}) الساعة {{time}}',
    },
};
