english: Worship
arabic: العبادات
topics:
  fasting:
    english: Fasting (Sawm) and Ramadan
    arabic: الصيام وشهر رمضان
    verses: |
      2:183-187, 2:196, 4:92, 5:89, 5:95, 19:26, 33:35, 58:4

  hajj:
    english: Pilgrimage (Hajj and Umrah)
    arabic: الحج والعمرة
    verses: |
      2:125, 2:128, 2:158, 2:189, 2:196-203, 3:96-97, 5:1-2, 5:94-97, 9:3, 9:19, 22:25-37, 48:25,
      48:27
