import iconUrl from '../assets/icon.svg';
import './page.css';

document.head.append(Object.assign(document.createElement('link'), { href: iconUrl, rel: 'icon' }));
