import './base.css';

const SHELL_MIN_WIDTH = 800;

// The shell shows this same page in an iframe, so the app sees a window of a phone's size.
const isShell = window.parent === window && window.innerWidth >= SHELL_MIN_WIDTH;
const rootElement = document.getElementById('root')!;

if (isShell) {
  void import('./shell/renderShell').then(({renderShell}) => renderShell(rootElement));
} else {
  void import('./phone/runApp').then(({runApp}) => runApp(rootElement));
}
