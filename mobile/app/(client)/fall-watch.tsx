export { FallWatchScreen as default } from '@/components/fall-watch/fall-watch-screen'
