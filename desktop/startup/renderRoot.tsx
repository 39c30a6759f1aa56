import { createRoot } from 'react-dom/client';
import { App, type AppProps } from '@/App';
import { ThemeProvider } from '@/theme';
import { StartupNotice, type StartupProblem } from './StartupNotice';

const FONT_FAMILY = '"Inter Variable", system-ui, sans-serif';

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root".');
}
const root = createRoot(container);

export function renderApp(props: AppProps): void {
  root.render(<App {...props} fontFamily={FONT_FAMILY} />);
}

export function renderNotice(problem: StartupProblem): void {
  root.render(
    <ThemeProvider mode="system" fontFamily={FONT_FAMILY}>
      <StartupNotice problem={problem} />
    </ThemeProvider>,
  );
}
