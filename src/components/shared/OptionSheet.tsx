import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Disclosure } from '@/hooks/useDisclosure';
import { CARD_PADDING, radius, spacing } from '@/theme/spacing';
import { useColors } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPortal } from './ModalPortal';
import { RadioRow } from './RadioRow';
import { Row, type RowProps } from './Row';

const MAX_LIST_HEIGHT_FRACTION = 0.65;

/** An option with `isChecked` is a radio button; one without is a command. */
export interface SheetOption extends Pick<
  RowProps,
  'title' | 'details' | 'icon' | 'iconTone' | 'isChecked'
> {
  key: string;
  onPress: () => void;
}

interface OptionSheetProps {
  title: string;
  disclosure: Disclosure;
  options: SheetOption[];
  onEndReached?: () => void;
}

/** A bottom sheet that closes when an option is pressed. */
export function OptionSheet({ title, disclosure, options, onEndReached }: OptionSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const panelStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm };

  function renderOption({ key, isChecked, onPress, ...row }: SheetOption) {
    function selectOption() {
      disclosure.close();
      onPress();
    }
    if (isChecked === undefined) return <Row {...row} trailing={null} onPress={selectOption} />;
    return <RadioRow {...row} isChecked={isChecked} onPress={selectOption} />;
  }

  return (
    <ModalPortal isOpen={disclosure.isOpen}>
      <Modal
        visible={disclosure.isOpen}
        onDismiss={disclosure.close}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={[styles.panel, panelStyle]}
      >
        <View style={styles.header}>
          <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={disclosure.close} />
        </View>
        <FlatList
          data={options}
          renderItem={({ item }) => renderOption(item)}
          initialNumToRender={15}
          onEndReached={() => onEndReached?.()}
          style={{ maxHeight: height * MAX_LIST_HEIGHT_FRACTION }}
        />
      </Modal>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    paddingHorizontal: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    paddingRight: 3,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, minWidth: 0, marginVertical: spacing.sm },
});
