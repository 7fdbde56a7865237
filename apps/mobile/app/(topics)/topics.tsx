export { TopicsTab as default } from '@/screens/topics/TopicsTab';
