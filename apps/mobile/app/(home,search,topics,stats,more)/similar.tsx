export { SimilarScreen as default } from '@/screens/similar/SimilarScreen';
