english: Parables
arabic: الأمثال
topics:
  parables:
    english: Parables (Amthal) of the Quran
    arabic: أمثال القرآن
    verses: |
      2:17-20, 2:26, 2:74, 2:171, 2:261, 2:264-266, 3:59, 3:117, 6:50, 6:71, 6:122, 6:125, 7:58,
      7:175-177, 7:179, 9:109, 10:24, 11:24, 13:14, 13:16-17, 13:19, 13:35, 14:18, 14:24-26, 14:45,
      16:75-76, 16:92, 16:112-113, 17:89, 18:32-45, 18:54, 22:31, 22:73, 24:35, 24:39-40, 25:39,
      25:44, 29:41, 29:43, 30:28, 30:58, 35:19-22, 36:13, 39:21, 39:27, 39:29, 40:58, 47:3, 47:15,
      48:29, 49:12, 57:20, 59:15-16, 59:21, 62:5, 63:4, 66:10-12, 67:22, 68:17-33, 74:50-51

  why-parables:
    english: Why the Quran gives parables
    arabic: الحكمة من ضرب الأمثال
    verses: |
      2:26, 13:17, 14:25, 17:89, 18:54, 24:35, 25:39, 29:43, 30:58, 39:27, 47:3, 59:21

  parable-of-light:
    english: The parable of light (the Light Verse)
    arabic: مثل نور الله
    verses: |
      24:35

  parable-of-the-word:
    english: The parable of the good word and the bad word
    arabic: مثل الكلمة الطيبة والكلمة الخبيثة
    verses: |
      14:24-26

  parable-of-the-foam:
    english: The parable of the flood and the foam
    arabic: مثل السيل والزبد
    verses: |
      13:17

  parables-of-faith:
    english: Parables that contrast faith and disbelief
    arabic: أمثال المؤمن والكافر
    verses: |
      6:50, 6:122, 7:58, 9:109, 11:24, 13:16, 13:19, 35:19-22, 40:58, 48:29, 66:10-12, 67:22

  parables-of-life:
    english: Parables of worldly life
    arabic: أمثال الحياة الدنيا
    verses: |
      10:24, 18:45, 39:21, 57:20

  parables-of-charity:
    english: Parables of spending
    arabic: أمثال الإنفاق
    verses: |
      2:261, 2:264-266, 3:117

  parables-of-hypocrisy:
    english: Parables of the hypocrites
    arabic: أمثال المنافقين
    verses: |
      2:17-20, 9:109, 59:15-16, 63:4

  parables-of-disbelief:
    english: Parables of the disbelievers and their deeds
    arabic: أمثال الكافرين وأعمالهم
    verses: |
      2:171, 3:117, 6:71, 6:125, 7:179, 14:18, 24:39-40, 25:44, 74:50-51

  parables-of-false-gods:
    english: Parables of false gods
    arabic: أمثال الشرك والآلهة الباطلة
    verses: |
      6:71, 13:14, 16:75-76, 22:31, 22:73, 29:41, 30:28, 39:29

  unused-knowledge:
    english: Parables of knowledge left unused
    arabic: مثل من لم يعمل بعلمه
    verses: |
      7:175-177, 62:5

  two-gardens:
    english: The owner of the two gardens
    arabic: صاحب الجنتين
    verses: |
      18:32-44

  garden-owners:
    english: The owners of the blighted garden
    arabic: أصحاب الجنة الذين منعوا المساكين
    verses: |
      68:17-33

  ungrateful-town:
    english: The parable of the ungrateful town
    arabic: مثل القرية التي كفرت بأنعم الله
    verses: |
      16:112-113
