import { describe, expect, it } from 'vitest';
import { createTextMatcher } from './textMatcher';

describe('createTextMatcher', () => {
  it.each([
    ['', 'Patience'],
    ['  ', 'Patience'],
    ['PRAY', 'The prayer'],
    ['judgement day', 'The Day of Judgement'],
    ['quran', 'The Qur’ān'],
    ['selfcontrol', 'Self-control'],
    ['control', 'Self-control'],
    ['٢٥٥', 'Review 2:255'],
    ['⭐', 'Favourite ⭐'],
    ['صبر', 'الشكر والصبر'],
    ['الايمان', 'الإيمان بالله'],
    ['المومن', 'صفات المؤمنين'],
    ['زکاۃ', 'الزكاة'],
    ['ٱلصَّلَوٰةَ', 'الصلاة'],
    ['الصلوة', 'الصلاة'],
    ['إِبْرَٰهِـۧمَ', 'إبراهيم'],
    ['ٱلْقُرْءَانِ', 'القرآن'],
    ['ءَادَمَ', 'آدم'],
    ['دَاوُۥدَ', 'داود'],
    ['دَاوُۥدَ', 'داوود'],
    ['داود', 'داوود'],
    ['ٱلرَّحْمَـٰنِ', 'عباد الرحمن'],
    ['ٱلرِّبَوٰا۟', 'الربا'],
    ['ٱلْـَٔاخِرَةِ', 'الآخرة'],
    ['ٱلسَّمَـٰوَٰتِ', 'خلق السماوات'],
    ['ٱلْمَلَـٰٓئِكَةِ', 'الملائكة'],
    ['ٱلَّيْلِ', 'قيام الليل'],
    ['\u200f﴿الصَّبْرِ (٣)﴾', 'الصبر'],
    ['الكتاب', 'ذَٰلِكَ ٱلْكِتَـٰبُ'],
    ['ذلك', 'ذَٰلِكَ ٱلْكِتَـٰبُ'],
  ])('finds %j in %j', (query, text) => {
    expect(createTextMatcher(query)(text)).toBe(true);
  });

  it.each([
    ['ear', 'The heart'],
    ['night prayer', 'The prayer'],
    ['أمة', 'يوم القيامة'],
    ['آية', 'أيها'],
    ['.*', 'Patience'],
    ['55', 'Review 2:255'],
  ])('does not find %j in %j', (query, text) => {
    expect(createTextMatcher(query)(text)).toBe(false);
  });
});
