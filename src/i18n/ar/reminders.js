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
    offer: {
        title: 'هل تريد تذكيرًا قبل كل وردية؟',
        message: 'لا يرسل التطبيق إلا التذكيرات التي تحددها. سيطلب هاتفك الإذن في الخطوة التالية.',
        accept: 'تفعيل التذكيرات',
        decline: 'ليس الآن',
    },
    offNotice: 'التذكيرات متوقفة — فعّلها من الإعدادات',
    openSettings: 'فتح إعدادات الهاتف',
    settings: {
        notifications: 'الإشعارات',
        permissions: { granted: 'مسموح بها', denied: 'متوقفة', undetermined: 'لم تُفعَّل بعد' },
        exactAlarms: 'التذكير في موعده',
        exactAlarmsHint: 'اسمح بـ«المنبّهات والتذكيرات» حتى لا يتأخر التذكير ساعة',
        defaultReminder: 'التذكير الافتراضي',
        defaultReminderHint: 'للورديات التي تضيفها من الآن.',
        leads: { off: 'بدون', 30: 'قبلها بنصف ساعة', 60: 'قبلها بساعة', 120: 'قبلها بساعتين', 720: 'قبلها بـ12 ساعة' },
        clockIns: 'تذكيرات البصمة',
        clockInsHint: 'عند بداية الوردية ونهايتها',
    },
};
