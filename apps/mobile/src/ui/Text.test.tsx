import { render, screen } from '@testing-library/react-native';
import { LanguageContext } from '@/i18n/useLocale';
import { Text } from './Text';

// Phones swap left and right in an RTL layout, so Arabic is at the right edge in both cases.
it.each([
  ['ar', 'en', { textAlign: 'right', writingDirection: 'rtl' }],
  ['en', 'en', { textAlign: 'left', writingDirection: 'ltr' }],
  ['ar', 'ar', { textAlign: 'left', writingDirection: 'rtl' }],
  ['en', 'ar', { textAlign: 'right', writingDirection: 'ltr' }],
])('aligns %s text to its own start in the %s interface', (language, uiLanguage, expectedStyle) => {
  render(
    <LanguageContext value={uiLanguage}>
      <Text language={language}>sample</Text>
    </LanguageContext>,
  );
  expect(screen.getByText('sample')).toHaveStyle(expectedStyle);
});
