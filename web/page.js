import iconUrl from '../assets/icon.svg';
import { colors } from '../src/theme';
import './page.css';

document.head.append(Object.assign(document.createElement('link'), { href: iconUrl, rel: 'icon' }));
document.documentElement.style.setProperty('--focus-ring', colors.text);
document.documentElement.style.setProperty('--focus-ring-gap', colors.surface);
