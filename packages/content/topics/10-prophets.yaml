english: Prophets
arabic: الأنبياء
topics:
  joseph:
    english: Joseph (Yusuf)
    arabic: يوسف عليه السلام
    verses: |
      6:84, 12:4-102, 40:34

  jonah:
    english: Jonah (Yunus)
    arabic: يونس عليه السلام
    verses: |
      4:163, 6:86, 10:98, 21:87-88, 37:139-148, 68:48-50
