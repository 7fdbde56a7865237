export { BookmarkListScreen as default } from '@/screens/bookmarks/BookmarkListScreen';
