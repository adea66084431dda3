export { ContactForm as default } from '@/components/report/ContactForm';
