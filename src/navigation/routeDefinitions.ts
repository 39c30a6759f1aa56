import type { RouteName } from './types';

export const TABS_ROUTE_NAME = 'Tabs';

export const TAB_NAMES = ['Home', 'PrintList', 'SpoolList', 'TodoList', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export interface RouteDefinition {
  /**
   * A `section` is a destination of the tab bar or sidebar. A `detail` opens beside a list in the
   * wide layout, and over any other screen. A `dialog` covers the whole window.
   */
  role: 'section' | 'detail' | 'dialog';
  title: string;
  path: string;
  /** The screen that Back leads to when the app starts at this one's address. */
  parent?: RouteName;
  /** In the wide layout. `window` fills the window. */
  dialogHeight?: number | 'window';
}

export const ROUTE_DEFINITIONS: Record<RouteName, RouteDefinition> = {
  Home: { role: 'section', title: 'Home', path: '' },
  PrintList: { role: 'section', title: 'Prints', path: 'prints' },
  SpoolList: { role: 'section', title: 'Spools', path: 'spools' },
  TodoList: { role: 'section', title: 'To-dos', path: 'to-dos' },
  More: { role: 'section', title: 'More', path: 'more' },
  PrinterList: { role: 'section', title: 'Printers', path: 'printers', parent: 'More' },
  ProjectList: { role: 'section', title: 'Projects', path: 'projects', parent: 'More' },
  Statistics: { role: 'section', title: 'Statistics', path: 'statistics', parent: 'More' },
  Settings: { role: 'section', title: 'Settings', path: 'settings', parent: 'More' },
  Extra: { role: 'section', title: 'Extra', path: 'extra', parent: 'More' },

  PrintDetail: { role: 'detail', title: 'Print', path: 'prints/:printJobId', parent: 'PrintList' },
  SpoolDetail: { role: 'detail', title: 'Spool', path: 'spools/:spoolId', parent: 'SpoolList' },
  TodoDetail: { role: 'detail', title: 'To-do', path: 'to-dos/:todoId', parent: 'TodoList' },
  PrinterDetail: {
    role: 'detail',
    title: 'Printer',
    path: 'printers/:printerId',
    parent: 'PrinterList',
  },
  ProjectDetail: {
    role: 'detail',
    title: 'Project',
    path: 'projects/:projectId',
    parent: 'ProjectList',
  },
  Backup: { role: 'detail', title: 'Backup', path: 'settings/backup', parent: 'Settings' },
  Sync: { role: 'detail', title: 'Sync', path: 'settings/sync', parent: 'Settings' },

  PrintEditor: {
    role: 'dialog',
    title: 'Print editor',
    path: 'prints/edit/:printJobId?',
    parent: 'PrintList',
  },
  PhotoViewer: {
    role: 'dialog',
    title: 'Photos',
    path: 'prints/:printJobId/photos',
    parent: 'PrintList',
    dialogHeight: 'window',
  },
  SpoolEditor: {
    role: 'dialog',
    title: 'Spool editor',
    path: 'spools/edit/:spoolId?',
    parent: 'SpoolList',
  },
  AdjustWeight: {
    role: 'dialog',
    title: 'Adjust weight',
    path: 'spools/:spoolId/weight',
    parent: 'SpoolList',
    dialogHeight: 600,
  },
  SpoolImport: {
    role: 'dialog',
    title: 'Import spools',
    path: 'spools/import',
    parent: 'SpoolList',
  },
  TodoEditor: {
    role: 'dialog',
    title: 'To-do editor',
    path: 'to-dos/edit/:todoId?',
    parent: 'TodoList',
  },
  PrinterEditor: {
    role: 'dialog',
    title: 'Printer editor',
    path: 'printers/edit/:printerId?',
    parent: 'PrinterList',
  },
  MaintenanceEditor: {
    role: 'dialog',
    title: 'Maintenance',
    path: 'printers/:printerId/maintenance/:maintenanceId?',
    parent: 'PrinterList',
    dialogHeight: 640,
  },
  ProjectEditor: {
    role: 'dialog',
    title: 'Project editor',
    path: 'projects/edit/:projectId?',
    parent: 'ProjectList',
    dialogHeight: 640,
  },
  CostSettings: {
    role: 'dialog',
    title: 'Cost settings',
    path: 'settings/costs',
    parent: 'Settings',
    dialogHeight: 740,
  },
  SignIn: {
    role: 'dialog',
    title: 'Sign in',
    path: 'settings/sign-in',
    parent: 'Settings',
    dialogHeight: 560,
  },
};

function isRouteName(name: string): name is RouteName {
  return name in ROUTE_DEFINITIONS;
}

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some(tabName => tabName === name);
}

/** The tab navigator, the only route without a definition, counts as its first tab. */
export function getRouteDefinition(name: string): RouteDefinition {
  return ROUTE_DEFINITIONS[isRouteName(name) ? name : 'Home'];
}
