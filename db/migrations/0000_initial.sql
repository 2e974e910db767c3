CREATE TABLE `pinned_foods` (
	`food_id` text PRIMARY KEY NOT NULL,
	`pinned_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`food` text NOT NULL,
	`ingredients` text,
	`batch_weight_g` real,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stored_foods_source` ON `stored_foods` (`source`,`updated_at`);--> statement-breakpoint
CREATE TABLE `meal_drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`draft` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `meal_items` (
	`id` text PRIMARY KEY NOT NULL,
	`meal_id` text NOT NULL,
	`position` integer NOT NULL,
	`label` text NOT NULL,
	`portion_g` real NOT NULL,
	`food` text,
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "meal_items_portion" CHECK("meal_items"."portion_g" between 1 and 2000)
);
--> statement-breakpoint
CREATE INDEX `meal_items_meal` ON `meal_items` (`meal_id`,`position`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`epoch_ms` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`meal_type` text NOT NULL,
	`method` text NOT NULL,
	`notes` text NOT NULL,
	`photo_path` text,
	`source_url` text,
	`challenge_day_id` text,
	`queued_input` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`challenge_day_id`) REFERENCES `challenge_days`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `meals_local_date` ON `meals` (`local_date`);--> statement-breakpoint
CREATE INDEX `meals_epoch_ms` ON `meals` (`epoch_ms`);--> statement-breakpoint
CREATE UNIQUE INDEX `meals_challenge_day` ON `meals` (`challenge_day_id`) WHERE "meals"."challenge_day_id" is not null;--> statement-breakpoint
CREATE INDEX `meals_photo` ON `meals` (`photo_path`) WHERE "meals"."photo_path" is not null;--> statement-breakpoint
CREATE INDEX `meals_queued` ON `meals` (`epoch_ms`) WHERE "meals"."queued_input" is not null;--> statement-breakpoint
CREATE TABLE `saved_meals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `challenge_days` (
	`id` text PRIMARY KEY NOT NULL,
	`challenge_id` text NOT NULL,
	`day_number` integer NOT NULL,
	`planned_dose_g` real NOT NULL,
	FOREIGN KEY (`challenge_id`) REFERENCES `challenges`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "challenge_days_number" CHECK("challenge_days"."day_number" between 1 and 3),
	CONSTRAINT "challenge_days_dose" CHECK("challenge_days"."planned_dose_g" between 1 and 2000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `challenge_days_order` ON `challenge_days` (`challenge_id`,`day_number`);--> statement-breakpoint
CREATE TABLE `challenges` (
	`id` text PRIMARY KEY NOT NULL,
	`subgroup` text NOT NULL,
	`fructan_source` text,
	`test_food` text NOT NULL,
	`food` text,
	`status` text NOT NULL,
	`started_at` text,
	`outcome` text,
	`notes` text NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "challenges_source" CHECK(("challenges"."subgroup" = 'fructan') = ("challenges"."fructan_source" is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `challenges_one_active` ON `challenges` (`status`) WHERE "challenges"."status" = 'active';--> statement-breakpoint
CREATE TABLE `phases` (
	`id` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`kind` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	CONSTRAINT "phases_dates" CHECK("phases"."ended_at" >= "phases"."started_at")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `phases_position_unique` ON `phases` (`position`);--> statement-breakpoint
CREATE UNIQUE INDEX `phases_one_open` ON `phases` ((ended_at is null)) WHERE "phases"."ended_at" is null;--> statement-breakpoint
CREATE TABLE `tolerance_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`subgroup` text,
	`text` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`subgroup` text PRIMARY KEY NOT NULL,
	`daily_limit_g` real NOT NULL,
	CONSTRAINT "budgets_limit" CHECK("budgets"."daily_limit_g" between 0.01 and 10)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`values_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `symptoms` (
	`id` text PRIMARY KEY NOT NULL,
	`epoch_ms` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`local_date` text NOT NULL,
	`type` text NOT NULL,
	`severity` integer NOT NULL,
	`stool_form` integer,
	`notes` text NOT NULL,
	CONSTRAINT "symptoms_severity" CHECK("symptoms"."severity" between 0 and 10),
	CONSTRAINT "symptoms_stool_form" CHECK("symptoms"."stool_form" between 1 and 7)
);
--> statement-breakpoint
CREATE INDEX `symptoms_local_date` ON `symptoms` (`local_date`);--> statement-breakpoint
CREATE INDEX `symptoms_epoch_ms` ON `symptoms` (`epoch_ms`);