import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { BUNDLED_BACKGROUNDS } from '@/constants/backgrounds';
import { RADIUS } from '@/constants/theme';
import { useBackgroundChoice } from '@/hooks/useBackgroundChoice';
import { useTheme } from '@/hooks/useTheme';
import { getBackgroundFileName, getBackgroundName } from '@/utils/appearance';

import { OptionTileGroup, OptionTile } from './OptionTiles';
import { SectionCard } from './SectionCard';

function TileBadge({ icon }: { icon: 'checkmark' | 'swap-horizontal' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <Icon name={icon} size={13} color="onAccent" />
    </View>
  );
}

export function BackgroundSection() {
  const { appearance, colors, scheme } = useTheme();
  const { isImportingPhoto, selectBackground, pickPhoto } = useBackgroundChoice();
  const selectedName = getBackgroundName(appearance);
  const photoFileName = getBackgroundFileName(appearance);

  function renderPhotoTileContent() {
    if (isImportingPhoto)
      return (
        <ActivityIndicator accessible accessibilityLabel="Adding photo" color={colors.accent} />
      );
    if (photoFileName === null) return <Icon name="image-outline" color="textSecondary" />;
    return (
      <>
        <Photo localPath={photoFileName} style={StyleSheet.absoluteFill} />
        <TileBadge icon="swap-horizontal" />
      </>
    );
  }

  return (
    <SectionCard title="Background" value={selectedName}>
      <OptionTileGroup label="Background">
        {Object.entries(BUNDLED_BACKGROUNDS).map(([name, assets]) => (
          <OptionTile
            key={name}
            label={name}
            isSelected={name === selectedName}
            onPress={() => selectBackground({ backgroundKind: 'bundled', backgroundRef: name })}
          >
            <Image
              source={assets[scheme]}
              alt=""
              contentPosition="bottom"
              style={StyleSheet.absoluteFill}
            />
            {name === selectedName && <TileBadge icon="checkmark" />}
          </OptionTile>
        ))}
        <OptionTile
          label="Photo"
          showsLabel={photoFileName === null}
          isSelected={photoFileName !== null}
          isBusy={isImportingPhoto}
          onPress={pickPhoto}
        >
          {renderPhotoTileContent()}
        </OptionTile>
        <OptionTile
          label="None"
          showsLabel
          isSelected={selectedName === 'None'}
          onPress={() => selectBackground({ backgroundKind: 'none', backgroundRef: null })}
        >
          <Icon name="ban-outline" color={selectedName === 'None' ? 'accent' : 'textSecondary'} />
        </OptionTile>
      </OptionTileGroup>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
