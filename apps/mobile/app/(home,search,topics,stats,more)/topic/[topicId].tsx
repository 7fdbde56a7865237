export { TopicScreen as default } from '@/screens/topics/TopicScreen';
