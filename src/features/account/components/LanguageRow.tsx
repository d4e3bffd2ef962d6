import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow, ModalSheet } from '../../../components';
import { t, type LanguagePreference } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { languageSelected, selectLanguagePreference } from '../../../redux/slices/preferencesSlice';

const PREFERENCES: LanguagePreference[] = ['system', 'en', 'es'];

export function LanguageRow(): ReactElement {
  const dispatch = useAppDispatch();
  const currentPreference = useAppSelector(selectLanguagePreference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('account.language.title');

  function selectLanguage(preference: LanguagePreference): void {
    setIsSheetVisible(false);
    dispatch(languageSelected(preference));
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={title}
        subtitle={t(`account.language.${currentPreference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet visible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <ListGroup>
          {PREFERENCES.map((preference) => (
            <ListRow
              key={preference}
              title={t(`account.language.${preference}`)}
              checked={preference === currentPreference}
              onPress={() => selectLanguage(preference)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
