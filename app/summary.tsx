export { SummaryView as default } from '@/components/summary/SummaryView';
