import {
  createContext,
  type ReactElement,
  type ReactNode,
  useState
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormat, type Format } from '~/i18n-locales/format';
import { createI18n } from '~/i18n-locales/init';
import { useServices } from '../hooks/useServices';

export const LocaleContext = createContext<Format | null>(null);

export function LocaleProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const { system } = useServices();
  const [{ i18n, format }] = useState(() => {
    const { languages, uses24HourClock } = system.region();
    const i18n = createI18n(languages);
    return { i18n, format: createFormat(i18n, uses24HourClock) };
  });
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={format}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
