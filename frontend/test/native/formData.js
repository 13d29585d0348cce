// jest leaves Node's FormData in place. This runs first, because axios notes the class as it loads.
import PhoneFormData from 'react-native/Libraries/Network/FormData';

globalThis.FormData = PhoneFormData;
