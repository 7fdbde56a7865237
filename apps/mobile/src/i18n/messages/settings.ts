import type { MessageCatalog } from '../types';

export const SETTINGS_MESSAGES = {
  'more.bookmarksDetail': { en: 'Saved verses and notes', ar: 'الآيات المحفوظة وملاحظاتك' },
  'more.settingsDetail': {
    en: 'Language, text size and downloads',
    ar: 'اللغة وحجم الخط والتنزيلات',
  },
  'more.aboutDetail': { en: 'Privacy, sources and licences', ar: 'الخصوصية والمصادر والتراخيص' },

  'settings.title': { en: 'Settings', ar: 'الإعدادات' },
  'settings.interface': { en: 'Interface', ar: 'الواجهة' },
  'settings.language': { en: 'Language', ar: 'اللغة' },
  // Each language is named in its own script, so that a user can find it from the other.
  'settings.language.ar': { en: 'العربية', ar: 'العربية' },
  'settings.language.en': { en: 'English', ar: 'English' },
  'settings.languageRestart': {
    en: 'Changing the language restarts the app.',
    ar: 'يُعاد تشغيل التطبيق عند تغيير اللغة.',
  },
  'settings.theme': { en: 'Theme', ar: 'المظهر' },
  'settings.theme.system': { en: 'System', ar: 'تلقائي' },
  'settings.theme.light': { en: 'Light', ar: 'فاتح' },
  'settings.theme.dark': { en: 'Dark', ar: 'داكن' },
  'settings.reading': { en: 'Reading', ar: 'القراءة' },
  'settings.defaultDisplay': { en: 'Default display', ar: 'لغة العرض الافتراضية' },
  'settings.fontSize': { en: 'Arabic font size', ar: 'حجم خط الآيات' },
  'settings.decreaseFontSize': { en: 'Smaller text', ar: 'تصغير الخط' },
  'settings.increaseFontSize': { en: 'Larger text', ar: 'تكبير الخط' },
  'settings.storage': { en: 'On this device', ar: 'على هذا الجهاز' },
  'settings.downloadsDetail': {
    en: 'Recitation to play offline',
    ar: 'التلاوات للاستماع دون اتصال',
  },
  'settings.clearHistory': { en: 'Clear search history', ar: 'مسح سجل البحث' },
  'settings.historyEmpty': { en: 'No recent searches', ar: 'السجل فارغ' },
  'settings.historyCount': {
    en: { one: '{count} recent search', other: '{count} recent searches' },
    ar: {
      one: 'عملية بحث واحدة',
      two: 'عمليتا بحث',
      few: '{count} عمليات بحث',
      other: '{count} عملية بحث',
    },
  },
  'settings.clearHistoryTitle': { en: 'Clear search history?', ar: 'هل تريد مسح سجل البحث؟' },
  'settings.clearHistoryMessage': {
    en: 'Your recent searches will be deleted. Bookmarks and notes are kept.',
    ar: 'ستُحذف عمليات البحث الأخيرة، وتبقى علاماتك وملاحظاتك.',
  },
  'settings.historyCleared': { en: 'Search history cleared', ar: 'مُسح سجل البحث' },

  'savedData.readFailure': {
    en: 'Some saved data could not be opened. Changes to it are not saved until it opens.',
    ar: 'تعذّر فتح بعض بياناتك المحفوظة، ولن تُحفظ التعديلات عليها حتى تُفتح.',
  },
  'savedData.writeFailure': {
    en: 'Your latest changes are not saved. Free some space on this device, then retry.',
    ar: 'لم تُحفظ تعديلاتك الأخيرة. أفرغ بعض المساحة في الجهاز ثم أعد المحاولة.',
  },
  'savedData.damagedRecords': {
    en: 'Some saved data is damaged and is not shown. It has been kept, and the rest is safe.',
    ar: 'بعض بياناتك المحفوظة تالف فتعذّر عرضه. لم يُحذف منه شيء، وبقية بياناتك سليمة.',
  },
  'savedData.laterVersion': {
    en: 'A later version of Mathani saved data here. It has been kept. Update the app to see it.',
    ar: 'توجد بيانات حفظها إصدار أحدث من «مثاني»، وهي باقية كما هي. حدّث التطبيق لعرضها.',
  },
  'savedData.acknowledge': { en: 'OK', ar: 'حسنًا' },

  'about.title': { en: 'About', ar: 'عن التطبيق' },
  'about.version': { en: 'Version {version}', ar: 'الإصدار {version}' },
  'about.summary': {
    en: 'A Quran reader that works offline, named after the Book’s “paired, repeated” verses in Az-Zumar 39:23.',
    ar: 'قارئ للقرآن الكريم يعمل دون اتصال، واسمه من وصف الكتاب في الآية ٢٣ من سورة الزمر.',
  },
  'about.linkFailed': { en: 'Could not open {host}', ar: 'تعذّر فتح {host}' },
  'about.privacy': { en: 'Privacy', ar: 'الخصوصية' },
  'about.privacyData': {
    en: 'Mathani collects nothing. It has no accounts, analytics or crash reports. Your bookmarks, notes, searches and reading position stay on this device and are not backed up, so export your bookmarks to keep a copy.',
    ar: 'لا يجمع «مثاني» أي بيانات، وليس فيه حسابات ولا تحليلات ولا تقارير أعطال. تبقى علاماتك وملاحظاتك وسجل بحثك وموضع قراءتك على هذا الجهاز دون نسخ احتياطي، فصدّر علاماتك لتحتفظ بنسخة منها.',
  },
  'about.privacyNetwork': {
    en: 'It goes online only to fetch a recitation that you play or download. Like any website, the audio host then sees your IP address and the file requested.',
    ar: 'لا يتصل التطبيق بالإنترنت إلا لجلب تلاوة تشغّلها أو تنزّلها. وعندئذ يرى خادم التلاوات، كأي موقع، عنوان IP لجهازك والملف المطلوب.',
  },
  'about.sources': { en: 'Sources and licences', ar: 'المصادر والتراخيص' },
  'about.text.title': { en: 'Quran text', ar: 'النص القرآني' },
  'about.text.terms': {
    en: 'Tanzil Quran Text (Uthmani, version 1.1), copyright © 2007–2025 Tanzil Project, under Creative Commons Attribution 3.0. It is shown unchanged. You may copy and share it only verbatim, with this notice, Tanzil named as its source, and a link to tanzil.net, where updates are published.',
    ar: 'نص القرآن الكريم بالرسم العثماني من مشروع «تنزيل» (الإصدار ١٫١)، وحقوقه محفوظة للمشروع (من ٢٠٠٧ إلى ٢٠٢٥) برخصة المشاع الإبداعي CC BY 3.0، ويُعرض دون أي تغيير. يجوز نسخه ونشره حرفيًا فقط، مع هذا الإشعار وذكر المصدر ورابط موقعه الذي تُنشر فيه التحديثات.',
  },
  'about.translation.title': { en: 'English translation', ar: 'الترجمة الإنجليزية' },
  'about.translation.terms': {
    en: 'Saheeh International, as published by Tanzil, for non-commercial use only.',
    ar: 'ترجمة «صحيح إنترناشونال» لمعاني القرآن كما نشرها مشروع «تنزيل»، للاستخدام غير التجاري فقط.',
  },
  'about.recitation.title': { en: 'Recitation', ar: 'التلاوة' },
  'about.recitation.terms': {
    en: 'Muhammad Siddiq al-Minshawi (murattal). The audio and its verse timings come from MP3Quran, whose terms apply to them.',
    ar: 'المصحف المرتل للشيخ محمد صديق المنشاوي. الملفات الصوتية وتوقيتات الآيات من موقع MP3Quran، وتسري عليها شروطه.',
  },
  'about.fonts.title': { en: 'Fonts', ar: 'الخطوط' },
  'about.fonts.terms': {
    en: 'Amiri Quran, © The Amiri Quran Project Authors. Inter, © The Inter Project Authors. IBM Plex Sans Arabic, © IBM Corp. All are under the SIL Open Font License 1.1.',
    ar: 'خط «أميري قرآن» وخط Inter وحقوقهما لمؤلفي مشروعيهما، وخط IBM Plex Sans Arabic وحقوقه لشركة IBM، وكلها برخصة الخطوط المفتوحة SIL OFL 1.1.',
  },
  'about.data.title': { en: 'Other data and icons', ar: 'بيانات أخرى والأيقونات' },
  'about.data.terms': {
    en: [
      'Everyday spelling for search: quran-json (CC BY-SA 4.0).',
      'Surah names: quran-validator (MIT).',
      'Juz, pages and sajdas: quran-meta (MIT).',
      'Icons: Lucide (ISC).',
    ].join('\n'),
    // A Latin name that wraps inside an Arabic line reads out of order, so each has its own line.
    ar: [
      'الرسم الإملائي المستخدم في البحث:',
      'quran-json, CC BY-SA 4.0',
      'أسماء السور:',
      'quran-validator, MIT',
      'الأجزاء والصفحات والسجدات:',
      'quran-meta, MIT',
      'الأيقونات:',
      'Lucide, ISC',
    ].join('\n'),
  },
} satisfies MessageCatalog;
