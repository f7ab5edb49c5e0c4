import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntrySheet } from '@/hooks/counting/useEntrySheet';
import { useDepthOf } from '@/hooks/counting/useLayer';
import { useScanner } from '@/hooks/counting/useScanner';
import { useLayerRoutes } from '@/hooks/navigation/useLayerRoutes';
import { useLeave } from '@/hooks/navigation/useLeave';
import { Veil } from '@/ui/components/Veil';
import { EntrySheet } from '@/ui/screens/EntrySheet';
import { Scanner } from '@/ui/screens/Scanner';

function Camera(): ReactNode {
  return <Scanner {...useScanner()} onClose={useLeave()} />;
}

function CameraLayer(): ReactNode {
  const depth = useDepthOf('scan');
  return (
    depth !== 'hidden' && (
      <Veil depth={depth} fills>
        <Camera />
      </Veil>
    )
  );
}

function SheetLayer(): ReactNode {
  return <EntrySheet {...useEntrySheet()} />;
}

function RouteLayers(): ReactNode {
  return useLayerRoutes();
}

/** One native screen. The camera and the sheet, with its field, stay mounted from item to item. */
export default function CountLayout(): ReactNode {
  return (
    <>
      <CameraLayer />
      <SheetLayer />
      <Navigator>
        <RouteLayers />
      </Navigator>
    </>
  );
}
