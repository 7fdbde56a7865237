export { VerseStatsScreen as default } from '@/screens/stats/VerseStatsScreen';
