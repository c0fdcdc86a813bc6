// A stack of their own, so that signing in leaves none of these screens behind the Inbox.
export { ScreenStack as default } from '@/components/navigation/navigators';
