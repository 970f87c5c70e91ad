import { createRoot } from 'react-dom/client';

import { App } from '../src/app';
import { createWebServices } from '../src/services/web';
import './page';

createRoot(document.getElementById('root')).render(<App services={createWebServices()} />);
