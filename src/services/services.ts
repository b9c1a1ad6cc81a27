import type { AudioServices } from './audio/audioServices';
import type { CameraServices } from './camera/cameraServices';
import type { ConnectivityServices } from './connectivity/connectivityServices';
import type { CrashReporter } from './crash/crashReporter';
import type { DepthServices } from './depth/depthServices';
import type { DeviceService } from './device/deviceService';
import type { DocumentService } from './documents/documentService';
import type { HardwareServices } from './hardware/hardwareServices';
import type { PermissionService } from './permissions/permissionService';
import type { SensorsServices } from './sensors/sensorsServices';
import type { ShopGateway } from './shop/shopGateway';
import type { StationLink } from './station/stationLink';
import type { SystemServices } from './system/systemServices';

/** Everything that the app takes from the device. The entry point passes it in. */
export interface Services
  extends
    SystemServices,
    AudioServices,
    CameraServices,
    DepthServices,
    HardwareServices,
    SensorsServices,
    ConnectivityServices {
  device: DeviceService;
  permissions: PermissionService;
  crashReporter: CrashReporter;
  documents: DocumentService;
  /** Null in a build without a server address. */
  shopGateway: ShopGateway | null;
  stationLink: StationLink;
}
