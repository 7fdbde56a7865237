english: People, places and stories
arabic: الأعلام والأقوام والأماكن
topics:
  mary:
    english: Mary (Maryam)
    arabic: مريم عليها السلام
    verses: |
      3:35-37, 3:42-47, 4:156, 4:171, 5:17, 5:75, 5:110, 5:116, 19:16-29, 19:32, 19:34, 21:91,
      23:50, 66:12

  family-of-imran:
    english: The family of Imran
    arabic: آل عمران
    verses: |
      3:33-37, 19:28, 66:12

  birth-of-jesus:
    english: The birth of Jesus
    arabic: مولد عيسى
    verses: |
      3:45-47, 3:59, 19:16-34, 21:91, 23:50, 66:12

  raising-of-jesus:
    english: The claim of the crucifixion and the raising of Jesus
    arabic: دعوى الصلب ورفع عيسى
    verses: |
      3:54-55, 4:157-159, 5:117

  trinity:
    english: The Trinity and the nature of Jesus
    arabic: التثليث وحقيقة المسيح
    verses: |
      3:59, 3:79-80, 4:171-172, 5:17, 5:72-73, 5:75, 5:116-117, 9:30-31, 19:30, 19:34-36, 43:59,
      43:64

  disciples:
    english: The disciples of Jesus and the table
    arabic: الحواريون والمائدة
    verses: |
      3:52-53, 5:111-115, 61:14

  prostration-to-adam:
    english: The prostration to Adam and the refusal of Iblis
    arabic: السجود لآدم وإباء إبليس
    verses: |
      2:34, 7:11-18, 15:28-40, 17:61-63, 18:50, 20:116, 38:71-85

  forbidden-tree:
    english: The forbidden tree and the descent to earth
    arabic: الأكل من الشجرة والهبوط إلى الأرض
    verses: |
      2:35-38, 7:19-25, 7:27, 20:115, 20:117-123

  sons-of-adam:
    english: The two sons of Adam (Cain and Abel, Qabil and Habil)
    arabic: ابنا آدم (قابيل وهابيل)
    verses: |
      5:27-31

  families-of-noah-and-lot:
    english: The son of Noah and the wives of Noah and Lot
    arabic: ابن نوح وامرأة نوح وامرأة لوط
    verses: |
      7:83, 11:42-43, 11:45-47, 11:81, 15:60, 26:171, 27:57, 29:32-33, 37:135, 66:10

  she-camel:
    english: The she-camel of Salih
    arabic: ناقة صالح
    verses: |
      7:73, 7:77, 11:64-65, 17:59, 26:155-157, 54:27-29, 91:12-14

  father-of-abraham:
    english: Azar and the people of Abraham
    arabic: آزر وقوم إبراهيم
    verses: |
      2:258, 6:74, 6:76-78, 6:80-81, 6:83, 9:70, 9:114, 19:42-48, 21:52-70, 22:43, 26:70-77, 26:86,
      29:16-17, 29:24-25, 37:85-98, 43:26, 60:4

  king-and-abraham:
    english: The king who argued with Abraham (Nimrod)
    arabic: الذي حاجّ إبراهيم في ربه (النمرود)
    verses: |
      2:258

  sacrifice-of-abraham:
    english: The sacrifice of Abraham
    arabic: قصة الذبيح
    verses: |
      37:100-107

  guests-of-abraham:
    english: The guests of Abraham and his wife (Sarah)
    arabic: ضيف إبراهيم وامرأته
    verses: |
      11:69-76, 15:51-60, 29:31-32, 51:24-34

  brothers-of-joseph:
    english: The brothers of Joseph and the Tribes (Asbat)
    arabic: إخوة يوسف والأسباط
    verses: |
      2:133, 2:136, 2:140, 3:84, 4:163, 7:160, 12:5, 12:7-18, 12:58-83, 12:85, 12:87-93, 12:97-100,
      12:102

  wife-of-al-aziz:
    english: Al-Aziz of Egypt and his wife
    arabic: عزيز مصر وامرأته
    verses: |
      12:21, 12:23-34, 12:50-53

  pharaoh:
    english: Pharaoh (Firawn) and his people
    arabic: فرعون وقومه
    verses: |
      2:49-50, 3:11, 7:103-116, 7:119, 7:123-124, 7:127, 7:129-137, 7:141, 8:52, 8:54, 10:75-76,
      10:78-79, 10:83, 10:88, 10:90-92, 11:97-99, 14:6, 17:101-104, 20:24, 20:39, 20:43-45, 20:47,
      20:49, 20:51, 20:56-58, 20:60, 20:71, 20:78-79, 23:46-48, 25:36, 26:10-11, 26:16-31, 26:34-37,
      26:41-42, 26:44, 26:49, 26:53-58, 26:60, 26:64, 26:66, 27:12-14, 28:3-4, 28:6, 28:8-9, 28:32,
      28:36, 28:38-42, 29:39, 38:12, 40:23-26, 40:28-29, 40:36-37, 40:45-46, 43:46-56, 44:17-19,
      44:22, 44:24-31, 50:13, 51:38-40, 54:41-42, 66:11, 69:9, 73:15-16, 79:17-25, 85:18, 89:10-13

  magicians:
    english: The magicians of Pharaoh
    arabic: سحرة فرعون
    verses: |
      7:111-126, 10:79-82, 20:58-73, 26:36-51

  haman:
    english: Haman
    arabic: هامان
    verses: |
      28:6, 28:8, 28:38, 29:39, 40:24, 40:36-37

  qarun:
    english: Korah (Qarun)
    arabic: قارون
    verses: |
      28:76-82, 29:39, 40:24

  wife-of-pharaoh:
    english: The wife of Pharaoh (Asiyah)
    arabic: امرأة فرعون (آسية)
    verses: |
      28:9, 66:11

  believer-of-pharaoh:
    english: The believer from the family of Pharaoh
    arabic: مؤمن آل فرعون
    verses: |
      40:28-35, 40:38-45

  mother-of-moses:
    english: The mother and sister of Moses
    arabic: أم موسى وأخته
    verses: |
      20:38-40, 28:7, 28:10-13

  moses-in-midian:
    english: Moses in Midian (Madyan)
    arabic: موسى في مدين
    verses: |
      20:40, 28:22-29

  signs-of-moses:
    english: The staff of Moses, the nine signs and the plagues
    arabic: عصا موسى والآيات التسع
    verses: |
      2:60, 7:106-108, 7:117, 7:130, 7:132-133, 7:160, 11:96, 17:101-102, 20:17-23, 20:56, 20:69,
      26:32-33, 26:45, 26:63, 27:10, 27:12-13, 28:31-32, 43:48, 79:20

  exodus:
    english: The exodus and the parting of the sea
    arabic: خروج بني إسرائيل وانفلاق البحر
    verses: |
      2:49-50, 7:136-138, 7:141, 8:54, 10:90-92, 17:103, 20:77-78, 20:80, 26:52-67, 28:40, 37:115,
      43:55, 44:23-28, 44:30, 51:40

  wilderness:
    english: The wilderness, the manna and the quails
    arabic: التيه والمن والسلوى
    verses: |
      2:57, 2:60-61, 5:21-26, 7:160, 20:80-81

  golden-calf:
    english: The golden calf and the Samiri
    arabic: العجل والسامري
    verses: |
      2:51-52, 2:54, 2:92-93, 4:153, 7:148-150, 7:152, 20:85-97

  cow:
    english: The story of the cow
    arabic: قصة البقرة
    verses: |
      2:67-73

  khidr:
    english: Al-Khidr and Moses
    arabic: الخضر وموسى
    verses: |
      18:60-82

  children-of-israel:
    english: The Children of Israel (Bani Israil)
    arabic: بنو إسرائيل
    verses: |
      2:40-44, 2:47, 2:49-61, 2:63-76, 2:83-93, 2:100, 2:122, 2:211, 2:246-251, 3:49, 3:93,
      4:153-155, 5:12-13, 5:20-26, 5:32, 5:70-72, 5:78-81, 5:110, 7:105, 7:128-129, 7:134,
      7:137-141, 7:148-150, 7:152, 7:155, 7:159-171, 10:83-87, 10:90, 10:93, 14:6, 17:2-8, 17:101,
      17:104, 20:47, 20:77, 20:80-81, 20:85-91, 20:94, 23:47, 26:17, 26:22, 26:52, 26:59, 26:197,
      27:76, 28:4-6, 32:23-24, 40:53, 43:59, 44:30-33, 45:16-17, 46:10, 61:5-6, 61:14

  jews:
    english: The Jews
    arabic: اليهود
    verses: |
      2:62, 2:75-80, 2:88-91, 2:94-96, 2:100-102, 2:111, 2:113, 2:120, 2:135, 2:140, 3:23-24, 3:67,
      3:112, 3:181, 3:183, 4:44, 4:46-47, 4:51, 4:153-157, 4:160-162, 5:13, 5:18, 5:41-45, 5:51,
      5:63-64, 5:69, 5:82, 6:91, 6:146, 9:30-31, 9:34, 16:118, 16:124, 22:17, 59:2, 62:5-8

  christians:
    english: The Christians
    arabic: النصارى
    verses: |
      2:62, 2:111, 2:113, 2:120, 2:135, 2:140, 3:55, 3:61, 3:67, 4:171, 5:14, 5:17-18, 5:47, 5:51,
      5:69, 5:72-75, 5:77, 5:82-85, 5:116, 9:30-31, 9:34, 19:37, 22:17, 43:65, 57:27, 61:14

  people-of-the-book:
    english: The People of the Book (Ahl al-Kitab)
    arabic: أهل الكتاب
    verses: |
      2:101, 2:105, 2:109, 2:121, 2:144-146, 3:19-20, 3:23-24, 3:64-66, 3:69-73, 3:75, 3:78,
      3:98-100, 3:110-115, 3:186-187, 3:199, 4:44, 4:47, 4:51, 4:123, 4:153, 4:159, 4:162, 4:171,
      5:5, 5:15, 5:19, 5:57, 5:59, 5:61-62, 5:65-66, 5:68, 5:77, 6:20, 6:114, 6:156, 9:29, 10:94,
      13:36, 17:107, 28:52-54, 29:46-47, 33:26, 57:16, 57:29, 59:2, 59:11, 74:31, 98:1, 98:4, 98:6

  rabbis-and-monks:
    english: Rabbis, priests and monks
    arabic: الأحبار والقسيسون والرهبان
    verses: |
      3:79, 5:44, 5:63, 5:82, 9:31, 9:34, 26:197, 57:27

  sabians:
    english: The Sabians and the Magians
    arabic: الصابئون والمجوس
    verses: |
      2:62, 5:69, 22:17

  sabbath:
    english: The Sabbath and those who broke it
    arabic: السبت وأصحاب السبت
    verses: |
      2:65-66, 4:47, 4:154, 7:163-166, 16:124

  saul:
    english: Saul (Talut) and Goliath (Jalut)
    arabic: طالوت وجالوت
    verses: |
      2:246-251

  ezra:
    english: Ezra (Uzayr)
    arabic: عزير
    verses: |
      9:30

  raised-from-death:
    english: People brought back to life
    arabic: من أحياهم الله بعد موتهم
    verses: |
      2:55-56, 2:72-73, 2:243, 2:259-260, 3:49, 5:110

  harut-and-marut:
    english: Harut and Marut in Babylon
    arabic: هاروت وماروت ببابل
    verses: |
      2:102

  sheba:
    english: Sheba (Saba) and its queen (Bilqis)
    arabic: سبأ وملكتها
    verses: |
      27:22-44, 34:15-20

  luqman:
    english: Luqman and his counsel
    arabic: لقمان ووصاياه
    verses: |
      31:12-19

  dhul-qarnayn:
    english: Dhul-Qarnayn
    arabic: ذو القرنين
    verses: |
      18:83-98

  gog-and-magog:
    english: Gog and Magog (Yajuj and Majuj)
    arabic: يأجوج ومأجوج
    verses: |
      18:94-99, 21:96

  cave:
    english: The Companions of the Cave (Ashab al-Kahf)
    arabic: أصحاب الكهف
    verses: |
      18:9-22, 18:25-26

  people-of-the-town:
    english: The people of the town and the three messengers
    arabic: أصحاب القرية
    verses: |
      36:13-29

  people-of-the-ditch:
    english: The people of the ditch (Ukhdud)
    arabic: أصحاب الأخدود
    verses: |
      85:4-10

  elephant:
    english: The army of the elephant
    arabic: أصحاب الفيل
    verses: |
      105:1-5

  rass-and-tubba:
    english: The people of al-Rass and of Tubba
    arabic: أصحاب الرس وقوم تبع
    verses: |
      25:38, 44:37, 50:12, 50:14

  romans:
    english: The Romans (Rum, Byzantines)
    arabic: الروم
    verses: |
      30:2-6

  past-nations:
    english: The fate of earlier nations
    arabic: مصارع الأمم السابقة
    verses: |
      3:11, 3:137, 6:6, 6:11, 6:42-45, 7:4-5, 7:94-96, 7:100-102, 8:52, 8:54, 9:69-70, 10:13, 10:39,
      10:102, 11:89, 11:100-102, 11:116-117, 12:109, 13:6, 14:9, 14:45, 15:4, 16:26, 16:34, 16:36,
      17:16-17, 17:58, 18:59, 19:74, 19:98, 20:128, 21:6, 21:9, 21:11-15, 21:95, 22:42-46, 22:48,
      23:31-44, 25:36-40, 26:208, 27:69, 28:43, 28:58-59, 28:78, 29:38-40, 30:9-10, 30:42, 30:47,
      32:26, 34:45, 35:26, 35:44, 36:31, 37:71-73, 38:3, 38:12-14, 39:25-26, 39:50-51, 40:5,
      40:21-22, 40:30-31, 40:82-85, 41:13, 43:8, 43:25, 44:37, 46:27-28, 47:10, 47:13, 50:12-14,
      50:36, 53:50-54, 54:51, 64:5-6, 65:8-9, 67:18, 69:4-10, 77:16-18, 85:17-18, 89:6-13

  kaaba:
    english: The Kaaba and the Sacred Mosque
    arabic: الكعبة والمسجد الحرام
    verses: |
      2:125, 2:127, 2:144, 2:149-150, 2:158, 2:191, 2:196, 2:217, 3:96-97, 5:2, 5:95, 5:97, 8:34-35,
      9:7, 9:19, 9:28, 14:37, 17:1, 22:25-26, 22:29, 22:33, 48:25, 48:27, 106:3

  makkah:
    english: Makkah (Mecca)
    arabic: مكة المكرمة
    verses: |
      2:125-126, 3:96-97, 6:92, 14:35, 14:37, 22:25, 27:91, 28:57, 29:67, 42:7, 43:31, 47:13,
      48:24-25, 90:1-2, 95:3

  pilgrimage-sites:
    english: Safa, Marwah, Arafat and the Station of Abraham
    arabic: الصفا والمروة وعرفات ومقام إبراهيم
    verses: |
      2:125, 2:158, 2:198-199, 3:97

  madinah:
    english: Madinah (Medina, Yathrib)
    arabic: المدينة المنورة
    verses: |
      9:101, 9:120, 33:13-14, 33:60, 59:9, 63:8

  holy-land:
    english: Al-Aqsa (Jerusalem) and the Holy Land
    arabic: المسجد الأقصى والأرض المقدسة
    verses: |
      2:58, 5:21-24, 5:26, 7:137, 7:161, 17:1, 17:7, 21:71, 21:81, 34:18

  egypt:
    english: Egypt (Misr)
    arabic: مصر
    verses: |
      10:87, 12:21, 12:55-56, 12:99, 28:4, 43:51

  sinai:
    english: Mount Sinai (Tur) and the valley of Tuwa
    arabic: طور سيناء والوادي المقدس طوى
    verses: |
      2:63, 2:93, 4:154, 7:143, 7:171, 19:52, 20:12, 20:80, 23:20, 28:29-30, 28:44, 28:46, 52:1,
      79:16, 95:2
