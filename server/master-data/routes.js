import {
  courierChangeSchema,
  courierSchema,
  itemChangeSchema,
  itemSchema,
  locationChangeSchema,
  locationSchema,
  rackSchema,
  userChangeSchema,
  userSchema,
  warehouseSchema,
} from '@shelfhand/domain/schemas/masterData.js';
import { ROLES, ZONES } from '@shelfhand/domain/vocabulary.js';
import { z } from 'zod';
import { pageQuerySchema } from '../http/paging.js';
import { STOCK_FILTERS } from '../stock/totals.js';
import { createCourier, getCourier, listCouriers, updateCourier } from './couriers.js';
import { createItem, getItem, listItems, updateItem } from './items.js';
import {
  createLocation,
  createRack,
  getLocation,
  listLocations,
  updateLocation,
} from './locations.js';
import { listTimeZones, timeZoneQuerySchema } from './timeZones.js';
import { createUser, getUser, listUsers, updateUser } from './users.js';
import { getWarehouse, updateWarehouse } from './warehouse.js';

const stockFilterSchema = z.enum(STOCK_FILTERS).optional();

/** Defines the list, read, create and update routes of one kind of record. */
function defineRecordRoutes({ noun, filters, schema, changeSchema, createLock, service }) {
  const path = `/${noun}s`;
  return [
    {
      method: 'get',
      path,
      summary: `List ${noun}s`,
      query: pageQuerySchema.extend({ active: z.stringbool().optional(), ...filters }),
      handle: ({ db, actor, query }) => service.list(db, actor, query),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      summary: `Get one ${noun}`,
      handle: ({ db, actor, params }) => service.get(db, actor, params.id),
    },
    {
      method: 'post',
      path,
      summary: `Add one ${noun}`,
      body: schema.extend({ active: changeSchema.shape.active }),
      lock: createLock,
      handle: ({ db, actor, body }) => service.create(db, actor, body),
    },
    {
      method: 'patch',
      path: `${path}/:id`,
      summary: `Edit, deactivate or reactivate one ${noun}`,
      body: changeSchema,
      lock: 'exclusive',
      handle: ({ db, actor, params, body }) => service.update(db, actor, params.id, body),
    },
  ];
}

export const masterDataRoutes = [
  ...defineRecordRoutes({
    noun: 'item',
    filters: { stock: stockFilterSchema },
    schema: itemSchema,
    changeSchema: itemChangeSchema,
    service: { list: listItems, get: getItem, create: createItem, update: updateItem },
  }),
  ...defineRecordRoutes({
    noun: 'location',
    filters: { zone: z.enum(ZONES).optional(), stock: stockFilterSchema },
    schema: locationSchema,
    changeSchema: locationChangeSchema,
    service: {
      list: listLocations,
      get: getLocation,
      create: createLocation,
      update: updateLocation,
    },
  }),
  {
    method: 'post',
    path: '/locations/rack',
    summary: 'Add every location from a first code to a last code',
    body: rackSchema,
    handle: ({ db, actor, body }) => createRack(db, actor, body),
  },
  ...defineRecordRoutes({
    noun: 'courier',
    schema: courierSchema,
    changeSchema: courierChangeSchema,
    createLock: 'exclusive',
    service: { list: listCouriers, get: getCourier, create: createCourier, update: updateCourier },
  }),
  ...defineRecordRoutes({
    noun: 'user',
    filters: { role: z.enum(ROLES).optional() },
    schema: userSchema,
    changeSchema: userChangeSchema,
    service: { list: listUsers, get: getUser, create: createUser, update: updateUser },
  }),
  {
    method: 'get',
    path: '/warehouse',
    summary: 'Get the warehouse settings',
    handle: ({ db, actor }) => getWarehouse(db, actor),
  },
  {
    method: 'patch',
    path: '/warehouse',
    summary: 'Change the warehouse settings',
    body: warehouseSchema.partial(),
    lock: 'exclusive',
    handle: ({ db, actor, body }) => updateWarehouse(db, actor, body),
  },
  {
    method: 'get',
    path: '/time-zones',
    summary: 'List time zones, searched by name, country or city',
    query: timeZoneQuerySchema,
    handle: ({ query }) => listTimeZones(query),
  },
].map(route => ({ ...route, access: 'supervisor' }));
