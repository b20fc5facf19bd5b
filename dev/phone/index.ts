import { registerApp } from '../../src/registerApp';
import { addDevMenuItems } from './addDevMenuItems';
import { createDevPhoneServices } from './createDevPhoneServices';

const services = createDevPhoneServices();
addDevMenuItems(services, registerApp(services));
