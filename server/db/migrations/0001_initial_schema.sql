CREATE SCHEMA "integration";
--> statement-breakpoint
CREATE TYPE "public"."count_status" AS ENUM('open', 'counting', 'review', 'approved', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."discrepancy_type" AS ENUM('short', 'over', 'short_pick', 'override', 'problem', 'conflict');--> statement-breakpoint
CREATE TYPE "public"."zone" AS ENUM('staging', 'storage', 'packing', 'dispatch');--> statement-breakpoint
CREATE TYPE "public"."purchase_order_status" AS ENUM('open', 'receiving', 'received', 'closed');--> statement-breakpoint
CREATE TYPE "public"."sales_order_status" AS ENUM('open', 'picking', 'picked', 'packed', 'shipped', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('operator', 'supervisor');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('packed', 'handed_over', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."movement_reason" AS ENUM('opening', 'receipt', 'putaway', 'pick', 'return', 'write_off', 'count');--> statement-breakpoint
CREATE TYPE "public"."line_status" AS ENUM('open', 'done', 'short');--> statement-breakpoint
CREATE TYPE "public"."scan_kind" AS ENUM('item', 'location', 'tote', 'parcel');--> statement-breakpoint
CREATE TYPE "public"."scan_result" AS ENUM('ok', 'wrong', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."scan_source" AS ENUM('camera', 'scanner', 'manual');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'assigned', 'in_progress', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."task_type" AS ENUM('receive', 'putaway', 'pick', 'pack', 'handover', 'count');--> statement-breakpoint
CREATE SEQUENCE "public"."event_clock" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"warehouse_id" uuid NOT NULL,
	"user_id" uuid,
	"actor_name" text NOT NULL,
	"action" text NOT NULL,
	"category" text NOT NULL,
	"subject_id" text,
	"summary" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"session_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"method" text NOT NULL,
	"device_name" text NOT NULL,
	"revoked_warehouse_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"warehouse_id" uuid NOT NULL,
	"key" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"entry" jsonb,
	"changed_xid" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	CONSTRAINT "codes_warehouse_id_key_pk" PRIMARY KEY("warehouse_id","key")
);
--> statement-breakpoint
CREATE TABLE "count_lines" (
	"count_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"system_qty" numeric(15, 3) NOT NULL,
	"counted_qty" numeric(15, 3),
	"variance" numeric(15, 3) GENERATED ALWAYS AS (counted_qty - system_qty) STORED,
	CONSTRAINT "count_lines_count_id_round_location_id_item_id_pk" PRIMARY KEY("count_id","round","location_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "counts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"status" "count_status" DEFAULT 'open' NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"location_ids" uuid[] NOT NULL,
	"round" integer DEFAULT 1 NOT NULL,
	"task_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"closed_by" uuid,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "freezes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"count_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"item_id" uuid,
	"clock" bigint NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "discrepancies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"type" "discrepancy_type" NOT NULL,
	"line_id" uuid,
	"item_id" uuid,
	"location_id" uuid,
	"qty" numeric(15, 3),
	"reason" text NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"action_uuid" uuid,
	"reported_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"resolved" boolean DEFAULT false NOT NULL,
	"note" text,
	"resolved_by" uuid,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"user_id" uuid NOT NULL,
	"uuid" uuid NOT NULL,
	"stage" text NOT NULL,
	"done_count" integer NOT NULL,
	"total_count" integer NOT NULL,
	CONSTRAINT "import_progress_user_id_uuid_pk" PRIMARY KEY("user_id","uuid")
);
--> statement-breakpoint
CREATE TABLE "couriers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"sku" text NOT NULL,
	"barcode" text NOT NULL,
	"barcodes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"code" text NOT NULL,
	"barcode" text NOT NULL,
	"zone" "zone" NOT NULL,
	"pick_seq" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"qty_expected" numeric(15, 3) NOT NULL,
	"qty_received" numeric(15, 3) DEFAULT 0 NOT NULL,
	CONSTRAINT "purchase_order_lines_quantities" CHECK ("purchase_order_lines"."qty_expected" > 0 and "purchase_order_lines"."qty_received" >= 0)
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"supplier_name" text NOT NULL,
	"status" "purchase_order_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sales_order_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"qty_ordered" numeric(15, 3) NOT NULL,
	"qty_picked" numeric(15, 3) DEFAULT 0 NOT NULL,
	"qty_packed" numeric(15, 3) DEFAULT 0 NOT NULL,
	CONSTRAINT "sales_order_lines_picked" CHECK ("sales_order_lines"."qty_picked" between 0 and "sales_order_lines"."qty_ordered"),
	CONSTRAINT "sales_order_lines_packed" CHECK ("sales_order_lines"."qty_packed" between 0 and "sales_order_lines"."qty_picked")
);
--> statement-breakpoint
CREATE TABLE "sales_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"customer_name" text NOT NULL,
	"status" "sales_order_status" DEFAULT 'open' NOT NULL,
	"tote_code" text,
	"label_prefix" text,
	"reusable_tote_code" text,
	"balance_order_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"warehouse_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"role" "role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "memberships_warehouse_id_user_id_pk" PRIMARY KEY("warehouse_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"assign_follow_on_tasks" boolean DEFAULT true NOT NULL,
	"last_order_number" integer DEFAULT 0 NOT NULL,
	"last_count_number" integer DEFAULT 0 NOT NULL,
	"last_count_clock" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"user_id" uuid NOT NULL,
	"uuid" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"status" smallint NOT NULL,
	"body" json,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "requests_pkey" PRIMARY KEY("user_id","uuid")
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"courier_id" uuid NOT NULL,
	"receiver_name" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"handed_over_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"device_time" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "parcels" (
	"shipment_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"label" text NOT NULL,
	"weight_kg" numeric(15, 3) NOT NULL,
	CONSTRAINT "parcels_shipment_id_position_pk" PRIMARY KEY("shipment_id","position")
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"sales_order_id" uuid NOT NULL,
	"status" "shipment_status" DEFAULT 'packed' NOT NULL,
	"handover_id" uuid,
	"packed_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "shipments_salesOrderId_unique" UNIQUE("sales_order_id")
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "movements_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"warehouse_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"reason" "movement_reason" NOT NULL,
	"user_id" uuid NOT NULL,
	"task_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"qty_on_hand" numeric(15, 3) DEFAULT 0 NOT NULL,
	"qty_reserved" numeric(15, 3) DEFAULT 0 NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "stock_reserved_within_on_hand" CHECK ("stock"."qty_reserved" between 0 and "stock"."qty_on_hand")
);
--> statement-breakpoint
CREATE TABLE "scan_events" (
	"task_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "scan_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"kind" "scan_kind" NOT NULL,
	"source" "scan_source" NOT NULL,
	"result" "scan_result" NOT NULL,
	"message" text NOT NULL,
	"at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"device_time" timestamp (3) with time zone,
	CONSTRAINT "scan_events_task_id_sequence_pk" PRIMARY KEY("task_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "task_lines" (
	"task_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid NOT NULL,
	"from_location_id" uuid,
	"to_location_id" uuid,
	"order_line_id" uuid,
	"qty_target" numeric(15, 3),
	"qty_limit" numeric(15, 3),
	"qty_done" numeric(15, 3) DEFAULT 0 NOT NULL,
	"reason" text,
	"status" "line_status" DEFAULT 'open' NOT NULL,
	"scanned" boolean DEFAULT false NOT NULL,
	CONSTRAINT "task_lines_task_id_id_pk" PRIMARY KEY("task_id","id"),
	CONSTRAINT "task_lines_done" CHECK ("task_lines"."qty_done" >= 0)
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"warehouse_id" uuid NOT NULL,
	"type" "task_type" NOT NULL,
	"source_id" uuid NOT NULL,
	"ref" text NOT NULL,
	"party_name" text,
	"assignee_id" uuid,
	"former_assignee_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" "task_status" NOT NULL,
	"priority" smallint NOT NULL,
	"due_at" timestamp (3) with time zone,
	"cursor" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"last_action_uuid" uuid,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"awaits_replacement" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "tasks_priority" CHECK ("tasks"."priority" between 1 and 3)
);
--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_count_id_counts_id_fk" FOREIGN KEY ("count_id") REFERENCES "public"."counts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freezes" ADD CONSTRAINT "freezes_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freezes" ADD CONSTRAINT "freezes_count_id_counts_id_fk" FOREIGN KEY ("count_id") REFERENCES "public"."counts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freezes" ADD CONSTRAINT "freezes_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freezes" ADD CONSTRAINT "freezes_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_reported_by_users_id_fk" FOREIGN KEY ("reported_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_resolved_by_users_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "couriers" ADD CONSTRAINT "couriers_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_order_id_purchase_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_lines" ADD CONSTRAINT "purchase_order_lines_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_order_lines" ADD CONSTRAINT "sales_order_lines_order_id_sales_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."sales_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_order_lines" ADD CONSTRAINT "sales_order_lines_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales_orders" ADD CONSTRAINT "sales_orders_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_courier_id_couriers_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."couriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parcels" ADD CONSTRAINT "parcels_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_sales_order_id_sales_orders_id_fk" FOREIGN KEY ("sales_order_id") REFERENCES "public"."sales_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_handover_id_handovers_id_fk" FOREIGN KEY ("handover_id") REFERENCES "public"."handovers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_packed_by_users_id_fk" FOREIGN KEY ("packed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock" ADD CONSTRAINT "stock_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock" ADD CONSTRAINT "stock_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock" ADD CONSTRAINT "stock_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_events" ADD CONSTRAINT "scan_events_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_lines" ADD CONSTRAINT "task_lines_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_lines" ADD CONSTRAINT "task_lines_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_lines" ADD CONSTRAINT "task_lines_from_location_id_locations_id_fk" FOREIGN KEY ("from_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_lines" ADD CONSTRAINT "task_lines_to_location_id_locations_id_fk" FOREIGN KEY ("to_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_warehouse_id_warehouses_id_fk" FOREIGN KEY ("warehouse_id") REFERENCES "public"."warehouses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_warehouse" ON "audit_events" USING btree ("warehouse_id","id");--> statement-breakpoint
CREATE INDEX "audit_events_category" ON "audit_events" USING btree ("warehouse_id","category","id");--> statement-breakpoint
CREATE INDEX "audit_events_user" ON "audit_events" USING btree ("warehouse_id","user_id","id");--> statement-breakpoint
CREATE INDEX "audit_events_search" ON "audit_events" USING gin ("summary" gin_trgm_ops,"actor_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "codes_owner" ON "codes" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "codes_changes" ON "codes" USING btree ("warehouse_id","changed_xid","key");--> statement-breakpoint
CREATE INDEX "counts_newest" ON "counts" USING btree ("warehouse_id","created_at","id");--> statement-breakpoint
CREATE INDEX "counts_search" ON "counts" USING gin ("ref" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "counts_status" ON "counts" USING btree ("warehouse_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "freezes_count" ON "freezes" USING btree ("count_id");--> statement-breakpoint
CREATE INDEX "freezes_clock" ON "freezes" USING btree ("warehouse_id","clock");--> statement-breakpoint
CREATE INDEX "freezes_active_location" ON "freezes" USING btree ("location_id","item_id") WHERE "freezes"."active";--> statement-breakpoint
CREATE INDEX "freezes_active_warehouse" ON "freezes" USING btree ("warehouse_id") WHERE "freezes"."active";--> statement-breakpoint
CREATE INDEX "discrepancies_newest" ON "discrepancies" USING btree ("warehouse_id","resolved","created_at","id");--> statement-breakpoint
CREATE INDEX "discrepancies_all" ON "discrepancies" USING btree ("warehouse_id","created_at","id");--> statement-breakpoint
CREATE INDEX "discrepancies_type" ON "discrepancies" USING btree ("warehouse_id","type","created_at","id");--> statement-breakpoint
CREATE INDEX "discrepancies_item" ON "discrepancies" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "discrepancies_task" ON "discrepancies" USING btree ("task_id","type");--> statement-breakpoint
CREATE INDEX "discrepancies_open_item" ON "discrepancies" USING btree ("item_id","location_id") WHERE not "discrepancies"."resolved";--> statement-breakpoint
CREATE INDEX "couriers_name" ON "couriers" USING btree ("warehouse_id","name");--> statement-breakpoint
CREATE INDEX "items_sku" ON "items" USING btree ("warehouse_id","sku");--> statement-breakpoint
CREATE INDEX "items_inactive" ON "items" USING btree ("warehouse_id","sku") WHERE not "items"."active";--> statement-breakpoint
CREATE INDEX "items_search" ON "items" USING gin ("sku" gin_trgm_ops,"name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "locations_code" ON "locations" USING btree ("warehouse_id","code");--> statement-breakpoint
CREATE INDEX "locations_sequence" ON "locations" USING btree ("warehouse_id","zone","pick_seq","code");--> statement-breakpoint
CREATE INDEX "locations_search" ON "locations" USING gin ("code" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "purchase_order_lines_order" ON "purchase_order_lines" USING btree ("order_id","position");--> statement-breakpoint
CREATE INDEX "purchase_order_lines_item" ON "purchase_order_lines" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "purchase_orders_ref" ON "purchase_orders" USING btree ("warehouse_id",lower("ref"));--> statement-breakpoint
CREATE INDEX "purchase_orders_newest" ON "purchase_orders" USING btree ("warehouse_id","created_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_status" ON "purchase_orders" USING btree ("warehouse_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_search" ON "purchase_orders" USING gin ("ref" gin_trgm_ops,"supplier_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sales_order_lines_order" ON "sales_order_lines" USING btree ("order_id","position");--> statement-breakpoint
CREATE INDEX "sales_order_lines_item" ON "sales_order_lines" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sales_orders_ref" ON "sales_orders" USING btree ("warehouse_id",lower("ref"));--> statement-breakpoint
CREATE INDEX "sales_orders_newest" ON "sales_orders" USING btree ("warehouse_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_orders_status" ON "sales_orders" USING btree ("warehouse_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "sales_orders_search" ON "sales_orders" USING gin ("ref" gin_trgm_ops,"customer_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "memberships_user" ON "memberships" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "handovers_newest" ON "handovers" USING btree ("warehouse_id","handed_over_at","id");--> statement-breakpoint
CREATE INDEX "handovers_search" ON "handovers" USING gin ("receiver_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "shipments_newest" ON "shipments" USING btree ("warehouse_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shipments_status" ON "shipments" USING btree ("warehouse_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "shipments_handover" ON "shipments" USING btree ("handover_id");--> statement-breakpoint
CREATE INDEX "movements_warehouse" ON "movements" USING btree ("warehouse_id","id");--> statement-breakpoint
CREATE INDEX "movements_item" ON "movements" USING btree ("item_id","id");--> statement-breakpoint
CREATE INDEX "movements_location" ON "movements" USING btree ("location_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_item_location" ON "stock" USING btree ("item_id","location_id");--> statement-breakpoint
CREATE INDEX "stock_location" ON "stock" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "stock_warehouse" ON "stock" USING btree ("warehouse_id","id");--> statement-breakpoint
CREATE INDEX "scan_events_time" ON "scan_events" USING btree ("warehouse_id","at");--> statement-breakpoint
CREATE INDEX "tasks_listing" ON "tasks" USING btree ("warehouse_id",coalesce("finished_at", 'infinity') desc);--> statement-breakpoint
CREATE INDEX "tasks_type_listing" ON "tasks" USING btree ("warehouse_id","type",coalesce("finished_at", 'infinity') desc);--> statement-breakpoint
CREATE INDEX "tasks_source" ON "tasks" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "tasks_status" ON "tasks" USING btree ("warehouse_id","status","priority","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_assignee" ON "tasks" USING btree ("assignee_id","status","finished_at");--> statement-breakpoint
CREATE INDEX "tasks_finished" ON "tasks" USING btree ("warehouse_id","finished_at","id");--> statement-breakpoint
CREATE INDEX "tasks_awaiting_replacement" ON "tasks" USING btree ("warehouse_id") WHERE "tasks"."awaits_replacement";--> statement-breakpoint
CREATE INDEX "tasks_search" ON "tasks" USING gin ("ref" gin_trgm_ops,"party_name" gin_trgm_ops);--> statement-breakpoint
CREATE VIEW "integration"."available_stock" AS (select items.warehouse_id, warehouses.name as warehouse_name,
    items.id as item_id, items.sku, items.name as item_name, items.unit, items.active,
    coalesce(sum(stock.qty_on_hand), 0) as qty_on_hand,
    coalesce(sum(stock.qty_reserved), 0) as qty_reserved,
    sum((case when "locations"."zone" = 'storage'
    then "stock"."qty_on_hand" - "stock"."qty_reserved" else 0 end)) as qty_available,
    coalesce(sum(stock.qty_on_hand) filter (where exists (select from freezes where freezes.active and freezes.location_id = "stock"."location_id"
    and (freezes.item_id is null or freezes.item_id = "stock"."item_id"))), 0) as qty_frozen
  from items
    join warehouses on warehouses.id = items.warehouse_id
    left join stock on stock.item_id = items.id
    left join locations on locations.id = stock.location_id
  group by items.id, warehouses.name);--> statement-breakpoint
CREATE VIEW "integration"."parcel_status" AS (select shipments.warehouse_id, orders.id as order_id, orders.ref,
    parcels.label, parcels.weight_kg, shipments.status::text,
    couriers.name as courier_name, handovers.handed_over_at
  from parcels
    join shipments on shipments.id = parcels.shipment_id
    join sales_orders orders on orders.id = shipments.sales_order_id
    left join handovers on handovers.id = shipments.handover_id
    left join couriers on couriers.id = handovers.courier_id);--> statement-breakpoint
CREATE VIEW "integration"."purchase_order_status" AS (select orders.warehouse_id, orders.id as order_id, orders.ref, orders.supplier_name,
    orders.status::text, orders.created_at,
    lines.position + 1 as line_number, lines.item_id, items.sku, items.unit,
    lines.qty_expected, lines.qty_received
  from purchase_orders orders
    join purchase_order_lines lines on lines.order_id = orders.id
    join items on items.id = lines.item_id);--> statement-breakpoint
CREATE VIEW "integration"."sales_order_status" AS (select orders.warehouse_id, orders.id as order_id, orders.ref, orders.customer_name,
    orders.status::text, orders.created_at, handovers.handed_over_at as shipped_at,
    orders.balance_order_id,
    lines.position + 1 as line_number, lines.item_id, items.sku, items.unit,
    lines.qty_ordered, lines.qty_picked, lines.qty_packed,
    case when orders.status in ('picked', 'packed', 'shipped')
      then lines.qty_ordered - lines.qty_picked end as qty_short
  from sales_orders orders
    join sales_order_lines lines on lines.order_id = orders.id
    join items on items.id = lines.item_id
    left join shipments on shipments.sales_order_id = orders.id
    left join handovers on handovers.id = shipments.handover_id);--> statement-breakpoint
CREATE VIEW "integration"."stock_by_location" AS (select stock.warehouse_id, stock.item_id, items.sku, items.unit,
    stock.location_id, locations.code as location_code, locations.zone::text,
    stock.qty_on_hand, stock.qty_reserved, (case when "locations"."zone" = 'storage'
    then "stock"."qty_on_hand" - "stock"."qty_reserved" else 0 end) as qty_available,
    exists (select from freezes where freezes.active and freezes.location_id = "stock"."location_id"
    and (freezes.item_id is null or freezes.item_id = "stock"."item_id")) as frozen
  from stock
    join items on items.id = stock.item_id
    join locations on locations.id = stock.location_id
  where stock.qty_on_hand > 0);