import type { MessageCatalog } from '../types';

export const BOOKMARKS_MESSAGES = {
  'bookmarks.title': { en: 'Bookmarks', ar: 'العلامات' },
  'bookmarks.count': {
    en: { one: '{count} bookmark', other: '{count} bookmarks' },
    ar: { one: 'علامة واحدة', two: 'علامتان', few: '{count} علامات', other: '{count} علامة' },
  },
  'bookmarks.matchCount': {
    en: '{count} of {total}',
    ar: { zero: 'لا نتائج', other: '{count} من {total}' },
  },
  'bookmarks.add': { en: 'Add a bookmark', ar: 'إضافة علامة' },
  'bookmarks.addSubmit': { en: 'Add', ar: 'إضافة' },
  'bookmarks.filter': { en: 'Filter bookmarks', ar: 'ابحث في العلامات' },
  'bookmarks.empty': { en: 'No bookmarks yet', ar: 'لا توجد علامات بعد' },
  'bookmarks.emptyHint': {
    en: 'Press and hold a verse as you read, then choose Bookmark. You can give it a note too.',
    ar: 'اضغط مطوّلًا على آية أثناء القراءة، ثم اختر «حفظ علامة». ويمكنك أن تضيف إليها ملاحظة.',
  },
  'bookmarks.noMatch': { en: 'No bookmarks match', ar: 'لا توجد علامات مطابقة' },
  'bookmarks.noMatchHint': {
    en: 'Try a word from the verse or your note, a surah name, or a reference such as 2:255.',
    ar: 'جرّب كلمة من الآية أو من ملاحظتك، أو اسم سورة، أو موضعًا مثل ٢:٢٥٥.',
  },

  'bookmark.saved': { en: 'In your bookmarks', ar: 'محفوظة في علاماتك' },
  'bookmark.done': { en: 'Done', ar: 'تم' },
  'bookmark.delete': { en: 'Delete the bookmark on {title}', ar: 'حذف علامة {title}' },
  'bookmark.deleteTitle': { en: 'Delete this bookmark?', ar: 'هل تريد حذف العلامة؟' },
  'bookmark.deleteMessage': {
    en: 'The bookmark on {title} will be deleted.',
    ar: 'ستُحذف علامة {title}.',
  },
  'bookmark.deleteMessageWithNote': {
    en: 'The bookmark on {title} and its note will be deleted.',
    ar: 'ستُحذف علامة {title} مع ملاحظتها.',
  },
  'bookmark.deleted': { en: 'Bookmark deleted', ar: 'حُذفت العلامة' },

  'note.label': { en: 'Note', ar: 'الملاحظة' },
  'note.placeholder': {
    en: 'Optional. Saved as you type.',
    ar: 'اختيارية، وتُحفظ أثناء الكتابة.',
  },
  'note.add': { en: 'Add a note', ar: 'إضافة ملاحظة' },
  'note.edit': { en: 'Edit the note on {title}', ar: 'تعديل ملاحظة {title}' },
  'note.counter': { en: '{count} / {max}', ar: '{count} من {max}' },
  'note.undo': { en: 'Undo changes', ar: 'التراجع عن التعديل' },
  'note.tooLong': {
    en: 'A note holds up to {max} characters. Shorten it to save it, or undo your changes.',
    ar: 'تتسع الملاحظة لـ{max} حرف. اختصرها لتُحفظ، أو تراجع عن التعديل.',
  },

  'export.action': { en: 'Export', ar: 'تصدير' },
  'export.failed': { en: 'Could not export the bookmarks', ar: 'تعذّر تصدير العلامات' },

  'import.action': { en: 'Import', ar: 'استيراد' },
  'import.fromFile': { en: 'Import from a file', ar: 'استيراد من ملف' },
  'import.succeeded': { en: 'Import finished', ar: 'اكتمل الاستيراد' },
  'import.addedBookmarkCount': { en: 'Bookmarks added', ar: 'علامات أُضيفت' },
  'import.addedNoteCount': {
    en: 'Notes added to your bookmarks',
    ar: 'ملاحظات أُضيفت إلى علاماتك',
  },
  'import.keptNoteCount': {
    en: 'Different note in the file; yours was kept',
    ar: 'ملاحظات تختلف عمّا في الملف، فبقيت كما هي',
  },
  'import.unchangedCount': { en: 'Already saved', ar: 'محفوظة من قبل' },
  'import.failed': { en: 'Nothing was imported', ar: 'لم يُستورد شيء' },
  'import.error.unreadable': {
    en: 'The file could not be opened. Copy it to this device and try again.',
    ar: 'تعذّر فتح الملف. انسخه إلى هذا الجهاز ثم أعد المحاولة.',
  },
  'import.error.tooLarge': {
    en: 'The file is larger than {megabytes} MB. Choose a file that Mathani exported.',
    ar: 'حجم الملف أكبر من {megabytes} ميغابايت. اختر ملفًا صدّرته من «مثاني».',
  },
  'import.error.foreign': {
    en: 'This is not a Mathani bookmarks file. Choose a file that Mathani exported.',
    ar: 'هذا ليس ملف علامات من «مثاني». اختر ملفًا صدّرته من التطبيق.',
  },
  'import.error.laterVersion': {
    en: 'The file comes from a later version of Mathani. Update the app and try again.',
    ar: 'هذا الملف من إصدار أحدث من «مثاني». حدّث التطبيق ثم أعد المحاولة.',
  },
  'import.error.damaged': {
    en: 'The file is damaged: it was cut short, or an edit broke its format. Export it again.',
    ar: 'الملف تالف، فهو ناقص أو اختلّ تنسيقه بعد تعديله. صدّره من جديد.',
  },
  'import.error.encoding': {
    en: 'The file was saved in an encoding that would garble its notes. Save it as UTF-8 and try again.',
    ar: 'حُفظ الملف بترميز يشوّه الملاحظات. احفظه بترميز UTF-8 ثم أعد المحاولة.',
  },
  'import.error.invalidBookmark': {
    en: 'The file is damaged: bookmark {bookmarkNumber} has an unknown verse, a note that is too long, or a missing or invalid field.',
    ar: 'الملف تالف: في العلامة رقم {bookmarkNumber} رقم آية غير صحيح، أو ملاحظة أطول من المسموح، أو حقل ناقص أو غير صالح.',
  },
} satisfies MessageCatalog;
