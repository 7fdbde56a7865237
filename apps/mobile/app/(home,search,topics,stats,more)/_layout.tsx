export { TabStack as default, STACK_ANCHORS as unstable_settings } from '@/screens/shell/TabStack';
