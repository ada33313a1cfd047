export { LibraryLayout as default } from '@/components/library/LibraryLayout';
