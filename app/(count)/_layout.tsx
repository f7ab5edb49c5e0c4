import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '@/core/counting/layers';
import { useEntrySheet } from '@/hooks/counting/useEntrySheet';
import { useDepthOf, useIsScannerHidden, usePageInFront } from '@/hooks/counting/useLayer';
import { useLocationPrompt } from '@/hooks/counting/useLocationPrompt';
import { useMove } from '@/hooks/counting/useMove';
import { useRecentCounts } from '@/hooks/counting/useRecentCounts';
import { useScanner } from '@/hooks/counting/useScanner';
import { useTypeBarcode } from '@/hooks/counting/useTypeBarcode';
import { useLayerRoutes } from '@/hooks/navigation/useLayerRoutes';
import { useLeave } from '@/hooks/navigation/useLeave';
import { useStatusBar } from '@/hooks/navigation/useStatusBar';
import { Coverable } from '@/ui/components/Cover';
import { EntrySheet } from '@/ui/screens/EntrySheet';
import { LocationPrompt } from '@/ui/screens/LocationPrompt';
import { MoveCounts } from '@/ui/screens/MoveCounts';
import { RecentCounts } from '@/ui/screens/RecentCounts';
import { Scanner } from '@/ui/screens/Scanner';
import { TypeBarcode } from '@/ui/screens/TypeBarcode';

/** One native screen, with the count loop's layers from the back to the front. */
export default function CountLayout(): ReactNode {
  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      <WhileOpen layer="scan">
        <ScannerLayer />
      </WhileOpen>
      <WhileOpen layer="recent">
        <RecentLayer />
      </WhileOpen>
      <SheetLayer />
      <PageInFront />
      <Navigator>
        <Routes />
      </Navigator>
    </View>
  );
}

/** These stay mounted under other layers, so the camera runs on and the list keeps its place. */
function WhileOpen(props: { layer: 'scan' | 'recent'; children: ReactNode }): ReactNode {
  const depth = useDepthOf(props.layer);
  if (depth === 'closed') return null;
  return <Coverable covered={depth === 'covered'}>{props.children}</Coverable>;
}

function ScannerLayer(): ReactNode {
  const scanner = useScanner();
  const isHidden = useIsScannerHidden();
  const statusBar = useStatusBar(scanner.access.state === 'running' && !isHidden);
  return (
    <>
      {statusBar}
      <Scanner {...scanner} onClose={useLeave()} />
    </>
  );
}

function RecentLayer(): ReactNode {
  return <RecentCounts {...useRecentCounts()} />;
}

/** Always mounted, since its field keeps the focus from item to item. */
function SheetLayer(): ReactNode {
  return <EntrySheet {...useEntrySheet()} />;
}

function PageInFront(): ReactNode {
  const page = usePageInFront();
  if (page?.name === 'location') return <LocationPage layer={page} />;
  if (page?.name === 'type-barcode') return <LettersPage layer={page} />;
  return page && <MovePage layer={page} />;
}

function LocationPage({ layer }: { layer: Layer<'location'> }): ReactNode {
  return <LocationPrompt {...useLocationPrompt(layer, useLeave())} />;
}

function LettersPage({ layer }: { layer: Layer<'type-barcode'> }): ReactNode {
  return <TypeBarcode {...useTypeBarcode(layer)} />;
}

function MovePage({ layer }: { layer: Layer<'move'> }): ReactNode {
  return <MoveCounts {...useMove(layer)} />;
}

function Routes(): ReactNode {
  return useLayerRoutes();
}
