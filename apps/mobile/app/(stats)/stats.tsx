export { StatsTab as default } from '@/screens/stats/StatsTab';
