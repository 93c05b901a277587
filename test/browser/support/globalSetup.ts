export { startPreview as default } from './startPreview';
