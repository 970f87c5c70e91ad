import { createViteConfig } from '../../web/vite.config.mjs';

export default createViteConfig({ name: 'preview', port: 5174, root: import.meta.dirname });
