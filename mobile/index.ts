import '@/lib/launch/launch';
