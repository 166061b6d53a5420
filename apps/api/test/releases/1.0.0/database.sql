-- What the server of release 1.0.0 wrote, from pg_dump. responses.json has its answers for these rows.
-- The catalog is cut to two templates. Premium has ended, the media is old, and sessions last until 2100.
SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;


CREATE SCHEMA graphile_worker;


COMMENT ON SCHEMA public IS '';


CREATE TYPE graphile_worker.job_spec AS (
	identifier text,
	payload json,
	queue_name text,
	run_at timestamp with time zone,
	max_attempts smallint,
	job_key text,
	priority smallint,
	flags text[]
);


CREATE TABLE graphile_worker._private_jobs (
    id bigint NOT NULL,
    job_queue_id integer,
    task_id integer NOT NULL,
    payload json DEFAULT '{}'::json NOT NULL,
    priority smallint DEFAULT 0 NOT NULL,
    run_at timestamp with time zone DEFAULT now() NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    max_attempts smallint DEFAULT 25 NOT NULL,
    last_error text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    key text,
    locked_at timestamp with time zone,
    locked_by text,
    revision integer DEFAULT 0 NOT NULL,
    flags jsonb,
    is_available boolean GENERATED ALWAYS AS (((locked_at IS NULL) AND (attempts < max_attempts))) STORED NOT NULL,
    CONSTRAINT jobs_key_check CHECK (((length(key) > 0) AND (length(key) <= 512))),
    CONSTRAINT jobs_max_attempts_check CHECK ((max_attempts >= 1))
);


CREATE FUNCTION graphile_worker.add_job(identifier text, payload json DEFAULT NULL::json, queue_name text DEFAULT NULL::text, run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, max_attempts integer DEFAULT NULL::integer, job_key text DEFAULT NULL::text, priority integer DEFAULT NULL::integer, flags text[] DEFAULT NULL::text[], job_key_mode text DEFAULT 'replace'::text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  if (job_key is null or job_key_mode is null or job_key_mode in ('replace', 'preserve_run_at')) then
    select * into v_job
    from "graphile_worker".add_jobs(
      ARRAY[(
        identifier,
        payload,
        queue_name,
        run_at,
        max_attempts::smallint,
        job_key,
        priority::smallint,
        flags
      )::"graphile_worker".job_spec],
      (job_key_mode = 'preserve_run_at')
    )
    limit 1;
    return v_job;
  elsif job_key_mode = 'unsafe_dedupe' then
    -- Ensure all the tasks exist
    insert into "graphile_worker"._private_tasks as tasks (identifier)
    values (add_job.identifier)
    on conflict do nothing;
    -- Ensure all the queues exist
    if add_job.queue_name is not null then
      insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
      values (add_job.queue_name)
      on conflict do nothing;
    end if;
    -- Insert job, but if one already exists then do nothing, even if the
    -- existing job has already started (and thus represents an out-of-date
    -- world state). This is dangerous because it means that whatever state
    -- change triggered this add_job may not be acted upon (since it happened
    -- after the existing job started executing, but no further job is being
    -- scheduled), but it is useful in very rare circumstances for
    -- de-duplication. If in doubt, DO NOT USE THIS.
    insert into "graphile_worker"._private_jobs as jobs (
      job_queue_id,
      task_id,
      payload,
      run_at,
      max_attempts,
      key,
      priority,
      flags
    )
      select
        job_queues.id,
        tasks.id,
        coalesce(add_job.payload, '{}'::json),
        coalesce(add_job.run_at, now()),
        coalesce(add_job.max_attempts::smallint, 25::smallint),
        add_job.job_key,
        coalesce(add_job.priority::smallint, 0::smallint),
        (
          select jsonb_object_agg(flag, true)
          from unnest(add_job.flags) as item(flag)
        )
      from "graphile_worker"._private_tasks as tasks
      left join "graphile_worker"._private_job_queues as job_queues
      on job_queues.queue_name = add_job.queue_name
      where tasks.identifier = add_job.identifier
    on conflict (key)
      -- Bump the updated_at so that there's something to return
      do update set
        revision = jobs.revision + 1,
        updated_at = now()
      returning *
      into v_job;
    if v_job.revision = 0 then
      perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":1}');
    end if;
    return v_job;
  else
    raise exception 'Invalid job_key_mode value, expected ''replace'', ''preserve_run_at'' or ''unsafe_dedupe''.' using errcode = 'GWBKM';
  end if;
end;
$$;


CREATE FUNCTION graphile_worker.add_jobs(specs graphile_worker.job_spec[], job_key_preserve_run_at boolean DEFAULT false) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE plpgsql
    AS $$
begin
  -- Ensure all the tasks exist
  insert into "graphile_worker"._private_tasks as tasks (identifier)
  select distinct spec.identifier
  from unnest(specs) spec
  on conflict do nothing;
  -- Ensure all the queues exist
  insert into "graphile_worker"._private_job_queues as job_queues (queue_name)
  select distinct spec.queue_name
  from unnest(specs) spec
  where spec.queue_name is not null
  on conflict do nothing;
  -- Ensure any locked jobs have their key cleared - in the case of locked
  -- existing job create a new job instead as it must have already started
  -- executing (i.e. it's world state is out of date, and the fact add_job
  -- has been called again implies there's new information that needs to be
  -- acted upon).
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  from unnest(specs) spec
  where spec.job_key is not null
  and jobs.key = spec.job_key
  and is_available is not true;

  -- WARNING: this count is not 100% accurate; 'on conflict' clause will cause it to be an overestimate
  perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":' || array_length(specs, 1)::text || '}');

  -- TODO: is there a risk that a conflict could occur depending on the
  -- isolation level?
  return query insert into "graphile_worker"._private_jobs as jobs (
    job_queue_id,
    task_id,
    payload,
    run_at,
    max_attempts,
    key,
    priority,
    flags
  )
    select
      job_queues.id,
      tasks.id,
      coalesce(spec.payload, '{}'::json),
      coalesce(spec.run_at, now()),
      coalesce(spec.max_attempts, 25),
      spec.job_key,
      coalesce(spec.priority, 0),
      (
        select jsonb_object_agg(flag, true)
        from unnest(spec.flags) as item(flag)
      )
    from unnest(specs) spec
    inner join "graphile_worker"._private_tasks as tasks
    on tasks.identifier = spec.identifier
    left join "graphile_worker"._private_job_queues as job_queues
    on job_queues.queue_name = spec.queue_name
  on conflict (key) do update set
    job_queue_id = excluded.job_queue_id,
    task_id = excluded.task_id,
    payload =
      case
      when json_typeof(jobs.payload) = 'array' and json_typeof(excluded.payload) = 'array' then
        (jobs.payload::jsonb || excluded.payload::jsonb)::json
      else
        excluded.payload
      end,
    max_attempts = excluded.max_attempts,
    run_at = (case
      when job_key_preserve_run_at is true and jobs.attempts = 0 then jobs.run_at
      else excluded.run_at
    end),
    priority = excluded.priority,
    revision = jobs.revision + 1,
    flags = excluded.flags,
    -- always reset error/retry state
    attempts = 0,
    last_error = null,
    updated_at = now()
  where jobs.locked_at is null
  returning *;
end;
$$;


CREATE FUNCTION graphile_worker.complete_jobs(job_ids bigint[]) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  delete from "graphile_worker"._private_jobs as jobs
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < now() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION graphile_worker.force_unlock_workers(worker_ids text[]) RETURNS void
    LANGUAGE sql
    AS $$
update "graphile_worker"._private_jobs as jobs
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
update "graphile_worker"._private_job_queues as job_queues
set locked_at = null, locked_by = null
where locked_by = any(worker_ids);
$$;


CREATE FUNCTION graphile_worker.permanently_fail_jobs(job_ids bigint[], error_message text DEFAULT NULL::text) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      last_error = coalesce(error_message, 'Manually marked as failed'),
      attempts = max_attempts,
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;


CREATE FUNCTION graphile_worker.remove_job(job_key text) RETURNS graphile_worker._private_jobs
    LANGUAGE plpgsql STRICT
    AS $$
declare
  v_job "graphile_worker"._private_jobs;
begin
  -- Delete job if not locked
  delete from "graphile_worker"._private_jobs as jobs
    where key = job_key
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
  returning * into v_job;
  if not (v_job is null) then
    perform pg_notify('jobs:insert', '{"r":' || random()::text || ',"count":-1}');
    return v_job;
  end if;
  -- Otherwise prevent job from retrying, and clear the key
  update "graphile_worker"._private_jobs as jobs
  set
    key = null,
    attempts = jobs.max_attempts,
    updated_at = now()
  where key = job_key
  returning * into v_job;
  return v_job;
end;
$$;


CREATE FUNCTION graphile_worker.reschedule_jobs(job_ids bigint[], run_at timestamp with time zone DEFAULT NULL::timestamp with time zone, priority integer DEFAULT NULL::integer, attempts integer DEFAULT NULL::integer, max_attempts integer DEFAULT NULL::integer) RETURNS SETOF graphile_worker._private_jobs
    LANGUAGE sql
    AS $$
  update "graphile_worker"._private_jobs as jobs
    set
      run_at = coalesce(reschedule_jobs.run_at, jobs.run_at),
      priority = coalesce(reschedule_jobs.priority::smallint, jobs.priority),
      attempts = coalesce(reschedule_jobs.attempts::smallint, jobs.attempts),
      max_attempts = coalesce(reschedule_jobs.max_attempts::smallint, jobs.max_attempts),
      updated_at = now()
    where id = any(job_ids)
    and (
      locked_at is null
    or
      locked_at < NOW() - interval '4 hours'
    )
    returning *;
$$;


CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);


CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;


ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;


CREATE TABLE graphile_worker._private_job_queues (
    id integer NOT NULL,
    queue_name text NOT NULL,
    locked_at timestamp with time zone,
    locked_by text,
    is_available boolean GENERATED ALWAYS AS ((locked_at IS NULL)) STORED NOT NULL,
    CONSTRAINT job_queues_queue_name_check CHECK ((length(queue_name) <= 128))
);


CREATE TABLE graphile_worker._private_known_crontabs (
    identifier text NOT NULL,
    known_since timestamp with time zone NOT NULL,
    last_execution timestamp with time zone
);


CREATE TABLE graphile_worker._private_tasks (
    id integer NOT NULL,
    identifier text NOT NULL,
    CONSTRAINT tasks_identifier_check CHECK ((length(identifier) <= 128))
);


ALTER TABLE graphile_worker._private_job_queues ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.job_queues_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE VIEW graphile_worker.jobs AS
 SELECT jobs.id,
    job_queues.queue_name,
    tasks.identifier AS task_identifier,
    jobs.priority,
    jobs.run_at,
    jobs.attempts,
    jobs.max_attempts,
    jobs.last_error,
    jobs.created_at,
    jobs.updated_at,
    jobs.key,
    jobs.locked_at,
    jobs.locked_by,
    jobs.revision,
    jobs.flags
   FROM ((graphile_worker._private_jobs jobs
     JOIN graphile_worker._private_tasks tasks ON ((tasks.id = jobs.task_id)))
     LEFT JOIN graphile_worker._private_job_queues job_queues ON ((job_queues.id = jobs.job_queue_id)));


ALTER TABLE graphile_worker._private_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.jobs_id_seq1
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE graphile_worker.migrations (
    id integer NOT NULL,
    ts timestamp with time zone DEFAULT now() NOT NULL,
    breaking boolean DEFAULT false NOT NULL
);


ALTER TABLE graphile_worker._private_tasks ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME graphile_worker.tasks_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.applied_writes (
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    record_id uuid NOT NULL,
    idempotency_key text NOT NULL
);


CREATE TABLE public.brand_kits (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    name text NOT NULL,
    logo_path text,
    phone text,
    email text,
    website text,
    address text,
    tagline text,
    primary_color text NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone
);


CREATE TABLE public.catalog_versions (
    version text NOT NULL
);


CREATE TABLE public.categories (
    id text NOT NULL,
    name jsonb NOT NULL,
    icon text NOT NULL,
    sort_index integer NOT NULL
);


CREATE TABLE public.credit_ledger (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    sequence bigint NOT NULL,
    user_id uuid,
    delta integer NOT NULL,
    reason text NOT NULL,
    ref_id text NOT NULL,
    product_id text,
    description text,
    refunded_reason text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    CONSTRAINT credit_ledger_delta_sign CHECK (
CASE
    WHEN (reason = ANY (ARRAY['purchase'::text, 'refund'::text])) THEN (delta > 0)
    ELSE (delta < 0)
END)
);


ALTER TABLE public.credit_ledger ALTER COLUMN sequence ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.credit_ledger_sequence_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);


CREATE TABLE public.designs (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    brand_kit_id uuid,
    template_id uuid,
    source text NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    layers_json jsonb,
    music_track_id text,
    status text DEFAULT 'draft'::text NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    deleted_at timestamp(3) with time zone,
    change_sequence bigint NOT NULL
);


CREATE TABLE public.media (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    purpose text NOT NULL,
    content_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    byte_length integer NOT NULL
);


CREATE TABLE public.occasion_dates (
    occasion_id text NOT NULL,
    date date NOT NULL,
    is_approximate boolean NOT NULL
);


CREATE TABLE public.occasions (
    id text NOT NULL,
    name jsonb NOT NULL,
    recurring boolean NOT NULL,
    languages text[] NOT NULL,
    fixed_date text
);


CREATE TABLE public.purchases (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid,
    product_id text NOT NULL,
    store_transaction_id text NOT NULL,
    expires_at timestamp(3) with time zone,
    verified_at timestamp(3) with time zone DEFAULT now() NOT NULL
);


CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);


CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    parent_token_hash text
);


CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    last_used_token_hash text,
    expires_at timestamp(3) with time zone NOT NULL
);


CREATE TABLE public.sign_in_codes (
    recipient_hash text NOT NULL,
    code_hash text NOT NULL,
    failed_attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);


CREATE TABLE public.template_counts (
    language text NOT NULL,
    aspect text NOT NULL,
    message_id text NOT NULL,
    category_id text NOT NULL,
    occasion_id text,
    content_type text NOT NULL,
    type text NOT NULL,
    tier text NOT NULL,
    template_count integer NOT NULL,
    min_sort_key integer NOT NULL,
    max_sort_key integer NOT NULL
);


CREATE TABLE public.template_unlocks (
    design_id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
    template_id uuid NOT NULL,
    idempotency_key text NOT NULL
);


CREATE TABLE public.templates (
    id uuid NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    message_id text NOT NULL,
    category_id text NOT NULL,
    occasion_id text,
    content_type text NOT NULL,
    language text NOT NULL,
    aspect text NOT NULL,
    tier text NOT NULL,
    credit_cost integer NOT NULL,
    duration_sec integer,
    brand_overlay jsonb NOT NULL,
    composition jsonb NOT NULL,
    layout_id text NOT NULL,
    main_artwork_id text,
    content_hash text NOT NULL,
    sort_key integer NOT NULL
);


CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text,
    email text,
    password_hash text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL,
    default_brand_kit_id uuid,
    language text DEFAULT 'en'::text NOT NULL,
    category_id text,
    premium_until timestamp(3) with time zone,
    change_sequence bigint DEFAULT 0 NOT NULL,
    deleted_at timestamp(3) with time zone
);


ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);


INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES
	(1, '5fddf95ee999a4a03d0fcf3c480183faac928088e0f60af71da69ff8cde8bf97', 1799622969598);


INSERT INTO graphile_worker.migrations (id, ts, breaking) VALUES
	(1, '2027-01-11 07:02:25.155827+00', true),
	(2, '2027-01-11 07:02:25.182699+00', false),
	(3, '2027-01-11 07:02:25.196704+00', true),
	(4, '2027-01-11 07:02:25.21106+00', false),
	(5, '2027-01-11 07:02:25.218924+00', false),
	(6, '2027-01-11 07:02:25.232698+00', false),
	(7, '2027-01-11 07:02:25.245709+00', false),
	(8, '2027-01-11 07:02:25.254777+00', false),
	(9, '2027-01-11 07:02:25.277835+00', false),
	(10, '2027-01-11 07:02:25.286995+00', false),
	(11, '2027-01-11 07:02:25.292012+00', true),
	(12, '2027-01-11 07:02:25.414343+00', false),
	(13, '2027-01-11 07:02:25.427802+00', true),
	(14, '2027-01-11 07:02:25.439301+00', true),
	(15, '2027-01-11 07:02:25.472169+00', false),
	(16, '2027-01-11 07:02:25.474671+00', true),
	(17, '2027-01-11 07:02:25.498267+00', false),
	(18, '2027-01-11 07:02:25.509862+00', false),
	(19, '2027-01-11 07:02:25.520733+00', true);


INSERT INTO public.brand_kits (id, user_id, created_at, name, logo_path, phone, email, website, address, tagline, primary_color, updated_at, deleted_at) VALUES
	('365cdd97-b87f-41be-b498-b289c04a92e4', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 05:23:51.225+00', 'शर्मा मिष्ठान', '/media/e4a25237-a47e-42f1-a9d2-fa807b59e22e', '+919000000001', NULL, NULL, 'सदर बाज़ार, जयपुर', NULL, '#8E0F35', '2025-01-01 10:00:00+00', NULL),
	('8db3e6df-bd6d-4fe6-a890-26f79e498744', 'a3e64594-625e-41ac-90cd-33f6d5cfa012', '2025-01-01 05:23:51.271+00', 'Kanak Jewellers', NULL, NULL, NULL, 'https://kanak.example', NULL, NULL, '#8E0F35', '2025-01-01 10:00:00+00', NULL);


INSERT INTO public.catalog_versions (version) VALUES
	('ddbe41d85d15781f');


INSERT INTO public.categories (id, name, icon, sort_index) VALUES
	('general', '{"as": "সকলো ব্যৱসায়", "bn": "সব ব্যবসা", "en": "Any business", "gu": "દરેક વ્યવસાય", "hi": "सभी व्यवसाय", "kn": "ಎಲ್ಲಾ ವ್ಯಾಪಾರ", "ml": "എല്ലാ ബിസിനസും", "mr": "सर्व व्यवसाय", "or": "ସବୁ ବ୍ୟବସାୟ", "pa": "ਹਰ ਕਾਰੋਬਾਰ", "ta": "எல்லா வணிகமும்", "te": "అన్ని వ్యాపారాలు", "ur": "ہر کاروبار"}', 'general', 20);


INSERT INTO public.credit_ledger (id, sequence, user_id, delta, reason, ref_id, product_id, description, refunded_reason, created_at) OVERRIDING SYSTEM VALUE VALUES
	('d4d721d6-81c0-4c35-939d-43a1678539fc', 1, '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', 20, 'purchase', 'faa322cb-09af-4748-aa2a-6ba971d736d7', 'credits-20', NULL, NULL, '2025-01-01 05:23:51.314+00'),
	('9b02da82-a055-4b5e-ac75-835a84c90932', 2, '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', -2, 'premium_template', 'ac93662d-65cb-487d-a73d-2ec2f2480d0f', NULL, 'सीखते रहिए', NULL, '2025-01-01 05:23:51.358+00');


INSERT INTO public.designs (id, user_id, created_at, brand_kit_id, template_id, source, type, title, layers_json, music_track_id, status, updated_at, deleted_at, change_sequence) VALUES
	('ac93662d-65cb-487d-a73d-2ec2f2480d0f', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 05:23:51.401+00', '365cdd97-b87f-41be-b498-b289c04a92e4', '2a414b55-dae9-8b55-8016-1b2e12fc2c2c', 'template', 'poster', 'सीखते रहिए', '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#061E44", "offset": 0, "opacity": 1}, {"color": "#0A3560", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#14587A", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#14587A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "dots-and-circles-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 412, "y": 654, "id": "backing-ring", "fill": null, "kind": "shape", "width": 756, "height": 756, "stroke": {"color": "#E9C46A", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 430, "y": 672, "id": "backing", "fill": {"kind": "gradient", "stops": [{"color": "#F9F0D8", "offset": 0, "opacity": 1}, {"color": "#F1D9A0", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 720, "height": 720, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1144, "id": "floor", "fill": {"kind": "solid", "color": "#04112A"}, "kind": "shape", "width": 1080, "height": 206, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1144, "id": "floor-edge", "fill": {"kind": "solid", "color": "#E9C46A"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.6, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 453, "y": 683, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 597, "height": 519, "source": {"kind": "artwork", "artworkId": "open-book-and-lamp"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 64, "y": 254, "id": "quote-mark", "fill": {"kind": "solid", "color": "#E9C46A"}, "kind": "shape", "width": 104, "height": 80, "stroke": null, "opacity": 1, "geometry": {"data": "M38 0l4 9q-19 8-21 23h1a22 22 0 1 1-22 22q0-41 38-54ZM94 0l4 9q-19 8-21 23h1a22 22 0 1 1-22 22q0-41 38-54Z", "kind": "path", "width": 100, "height": 76}, "isLocked": true, "rotation": 0}, {"x": 64, "y": 682, "id": "rule", "fill": {"kind": "solid", "color": "#E9C46A"}, "kind": "shape", "width": 240, "height": 18, "stroke": null, "opacity": 1, "geometry": {"data": "M0 8H100V10H0ZM120 0l9 9-9 9-9-9ZM140 8H240V10H140Z", "kind": "path", "width": 240, "height": 18}, "isLocked": true, "rotation": 0}, {"x": 64, "y": 362, "id": "quote", "kind": "text", "role": "headline", "text": "दीये से दीया जलाने पर\nरोशनी कम नहीं होती।", "color": "#FFE29A", "width": 920, "fontId": "baloo-devanagari", "height": 284, "shadow": null, "opacity": 1, "fontSize": 105, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 745, "id": "label", "kind": "text", "role": "eyebrow", "text": "सीखते रहिए", "color": "#FFFFFF", "width": 322, "fontId": "baloo-devanagari", "height": 60, "shadow": null, "opacity": 1, "fontSize": 44, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "backgroundColor": "#061E44"}], "palette": ["#FFE29A", "#FFFFFF", "#F2F6FF", "#E9C46A", "#04112A"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFE9B8", "nameFontId": "poppins-bold", "accentColor": "#E9C46A", "bottomInset": 0, "accentTextColor": "#04112A", "backgroundColor": "#04112A", "headerTextColor": "#F2F6FF"}}', NULL, 'draft', '2025-01-01 05:23:51.39+00', NULL, 1),
	('a44d83bf-d754-4546-aa5d-4c9f14f8738a', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 05:23:51.517+00', '365cdd97-b87f-41be-b498-b289c04a92e4', NULL, 'blank', 'poster', 'Weekend offer', '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "10ada9f4-90ea-4f8d-abd5-0835edabb4fb", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "photo", "width": 500, "height": 200, "source": {"kind": "media", "mediaId": "5394c816-095d-413e-a1e4-051bf644086b"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 0, "y": 0, "id": "5189c0a8-e5f6-42ac-821a-5ca7a6c8c409", "kind": "text", "role": "headline", "text": "Flat 30% Off", "color": "#231A20", "width": 500, "fontId": "anton", "height": 200, "shadow": null, "opacity": 1, "fontSize": 96, "isLocked": false, "rotation": 0, "alignment": "center", "letterSpacing": 0}], "backgroundColor": "#FFFDF4"}], "palette": ["#2A0518", "#8E0F35", "#FFCF5C"], "version": 1, "language": "en", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFF4DC", "nameFontId": "poppins-bold", "accentColor": "#FFCF5C", "bottomInset": 0, "accentTextColor": "#2A0518", "backgroundColor": "#2A0518", "headerTextColor": "#2A0518"}}', NULL, 'draft', '2020-01-01 10:00:00+00', NULL, 2),
	('08bc7e3b-1e46-4e74-82df-93363fe82af6', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 05:23:51.562+00', NULL, NULL, 'blank', 'poster', '', NULL, NULL, 'draft', '2025-01-01 05:23:51.592+00', '2025-01-01 05:23:51.592+00', 4),
	('4dc9396b-4989-4d65-a3f7-b2040e4526ae', 'a3e64594-625e-41ac-90cd-33f6d5cfa012', '2025-01-01 05:23:51.739+00', '8db3e6df-bd6d-4fe6-a890-26f79e498744', '7e74946b-a226-87b0-8d2f-9e536cc0ded4', 'template', 'poster', 'दिल से काम करें', '{"aspect": "4:5", "scenes": [{"id": "scene-1", "layers": [{"x": 0, "y": 0, "id": "background", "fill": {"kind": "gradient", "stops": [{"color": "#0A0F33", "offset": 0, "opacity": 1}, {"color": "#1C1A5E", "offset": 0.3333333333333333, "opacity": 1}, {"color": "#46237A", "offset": 0.6666666666666666, "opacity": 1}, {"color": "#46237A", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 1080, "height": 1350, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 0, "id": "backdrop", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0}, "kind": "image", "mask": "none", "role": "background", "width": 1080, "height": 1350, "source": {"kind": "artwork", "artworkId": "contour-lines-light"}, "opacity": 1, "isLocked": true, "rotation": 0, "isMirrored": false}, {"x": 412, "y": 654, "id": "backing-ring", "fill": null, "kind": "shape", "width": 756, "height": 756, "stroke": {"color": "#F1C75B", "width": 3}, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 430, "y": 672, "id": "backing", "fill": {"kind": "gradient", "stops": [{"color": "#FBF0D4", "offset": 0, "opacity": 1}, {"color": "#F6DB96", "offset": 1, "opacity": 1}], "direction": "vertical"}, "kind": "shape", "width": 720, "height": 720, "stroke": null, "opacity": 1, "geometry": {"kind": "ellipse"}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1144, "id": "floor", "fill": {"kind": "solid", "color": "#060D28"}, "kind": "shape", "width": 1080, "height": 206, "stroke": null, "opacity": 1, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 0, "y": 1144, "id": "floor-edge", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 1080, "height": 3, "stroke": null, "opacity": 0.6, "geometry": {"kind": "rectangle", "cornerRadius": 0}, "isLocked": true, "rotation": 0}, {"x": 502, "y": 683, "id": "hero", "crop": {"fit": "cover", "zoom": 1, "focusX": 0.5, "focusY": 0.5}, "kind": "image", "mask": "none", "role": "hero", "width": 472, "height": 525, "source": {"kind": "artwork", "artworkId": "sapling-in-clay-pot"}, "opacity": 1, "isLocked": false, "rotation": 0, "isMirrored": false}, {"x": 64, "y": 83, "id": "quote-mark", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 104, "height": 80, "stroke": null, "opacity": 1, "geometry": {"data": "M38 0l4 9q-19 8-21 23h1a22 22 0 1 1-22 22q0-41 38-54ZM94 0l4 9q-19 8-21 23h1a22 22 0 1 1-22 22q0-41 38-54Z", "kind": "path", "width": 100, "height": 76}, "isLocked": true, "rotation": 0}, {"x": 64, "y": 682, "id": "rule", "fill": {"kind": "solid", "color": "#F1C75B"}, "kind": "shape", "width": 240, "height": 18, "stroke": null, "opacity": 1, "geometry": {"data": "M0 8H100V10H0ZM120 0l9 9-9 9-9-9ZM140 8H240V10H140Z", "kind": "path", "width": 240, "height": 18}, "isLocked": true, "rotation": 0}, {"x": 64, "y": 188, "id": "quote", "kind": "text", "role": "headline", "text": "छोटे काम अच्छे से\nकीजिए, बड़े काम\nअपने आप बनेंगे।", "color": "#FFD97A", "width": 920, "fontId": "baloo-devanagari", "height": 474, "shadow": null, "opacity": 1, "fontSize": 117, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}, {"x": 64, "y": 745, "id": "label", "kind": "text", "role": "eyebrow", "text": "दिल से काम करें", "color": "#FFFFFF", "width": 322, "fontId": "baloo-devanagari", "height": 60, "shadow": null, "opacity": 1, "fontSize": 44, "isLocked": false, "rotation": 0, "alignment": "left", "letterSpacing": 0}], "backgroundColor": "#0A0F33"}], "palette": ["#FFD97A", "#FFFFFF", "#F2EEFF", "#F1C75B", "#060D28"], "version": 1, "language": "hi", "brandOverlay": {"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFE9B8", "nameFontId": "fraunces-extrabold", "accentColor": "#F1C75B", "bottomInset": 0, "accentTextColor": "#060D28", "backgroundColor": "#060D28", "headerTextColor": "#F2EEFF"}}', NULL, 'draft', '2020-01-01 10:00:00+00', NULL, 1);


INSERT INTO public.media (id, user_id, created_at, purpose, content_type, width, height, byte_length) VALUES
	('e4a25237-a47e-42f1-a9d2-fa807b59e22e', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 00:00:00+00', 'logo', 'image/png', 8, 8, 96),
	('5394c816-095d-413e-a1e4-051bf644086b', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 00:00:00+00', 'photo', 'image/jpeg', 8, 8, 270),
	('db0372de-d4af-4fb5-a37d-fed630de9ef9', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 00:00:00+00', 'photo', 'image/jpeg', 8, 8, 270);


INSERT INTO public.purchases (id, user_id, product_id, store_transaction_id, expires_at, verified_at) VALUES
	('faa322cb-09af-4748-aa2a-6ba971d736d7', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', 'credits-20', 'sandbox-credits-20-767cecad-2d7a-4cb6-9c8e-eeb7111c1403', NULL, '2025-01-01 05:23:51.314+00'),
	('3bc9628d-8463-47a7-ae71-c0d7d4224cf9', 'a3e64594-625e-41ac-90cd-33f6d5cfa012', 'premium-monthly', 'sandbox-premium-monthly-0c5db8e5-a990-4ff1-bc4c-717b50f80fd5', '2025-02-01 00:00:00+00', '2025-01-01 05:23:51.64+00');


INSERT INTO public.refresh_tokens (token_hash, session_id, parent_token_hash) VALUES
	('zVotLsZf9MC9uCet1qiJcFsYnZaM8KsYYCAH1kv0ARY', '81595187-e8c0-42d0-8f96-ed085bd6bae5', NULL),
	('S3En9GynJwdAE4Tj_xDsyjsFI0txGLnMwAyRlgGNV8k', '039cf84b-790c-41d9-9a90-bd6ac3ebfef1', NULL);


INSERT INTO public.sessions (id, user_id, last_used_token_hash, expires_at) VALUES
	('81595187-e8c0-42d0-8f96-ed085bd6bae5', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', NULL, '2100-01-01 00:00:00+00'),
	('039cf84b-790c-41d9-9a90-bd6ac3ebfef1', 'a3e64594-625e-41ac-90cd-33f6d5cfa012', NULL, '2100-01-01 00:00:00+00');


INSERT INTO public.template_unlocks (design_id, user_id, created_at, template_id, idempotency_key) VALUES
	('ac93662d-65cb-487d-a73d-2ec2f2480d0f', '780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '2025-01-01 05:23:51.411+00', '2a414b55-dae9-8b55-8016-1b2e12fc2c2c', 'ac93662d-65cb-487d-a73d-2ec2f2480d0f');


INSERT INTO public.templates (id, type, title, message_id, category_id, occasion_id, content_type, language, aspect, tier, credit_cost, duration_sec, brand_overlay, composition, layout_id, main_artwork_id, content_hash, sort_key) VALUES
	('2a414b55-dae9-8b55-8016-1b2e12fc2c2c', 'poster', 'सीखते रहिए', 'quote-4', 'general', NULL, 'quote', 'hi', '4:5', 'premium', 2, NULL, '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFE9B8", "nameFontId": "poppins-bold", "accentColor": "#E9C46A", "bottomInset": 0, "accentTextColor": "#04112A", "backgroundColor": "#04112A", "headerTextColor": "#F2F6FF"}', '{"aspect": "4:5", "heroId": "open-book-and-lamp", "language": "hi", "messageId": "quote-4", "paletteId": "midnight", "artworkSetId": "quote-statement-dots-dark"}', 'quote-statement', 'open-book-and-lamp', 'caed2b80d1629a65', 8855),
	('7e74946b-a226-87b0-8d2f-9e536cc0ded4', 'poster', 'दिल से काम करें', 'quote-8', 'general', NULL, 'quote', 'hi', '4:5', 'premium', 2, NULL, '{"style": "bar", "topInset": 0, "isVisible": true, "textColor": "#FFE9B8", "nameFontId": "fraunces-extrabold", "accentColor": "#F1C75B", "bottomInset": 0, "accentTextColor": "#060D28", "backgroundColor": "#060D28", "headerTextColor": "#F2EEFF"}', '{"aspect": "4:5", "heroId": "sapling-in-clay-pot", "language": "hi", "messageId": "quote-8", "paletteId": "nightfall", "artworkSetId": "quote-statement-contour-dark"}', 'quote-statement', 'sapling-in-clay-pot', 'dd4c251977e3ab55', 8897);


INSERT INTO public.users (id, phone, email, password_hash, created_at, default_brand_kit_id, language, category_id, premium_until, change_sequence, deleted_at) VALUES
	('780ebf8e-07ad-4df6-8fcc-231bacedf7c1', '+919000000001', NULL, NULL, '2025-01-01 05:23:50.792+00', '365cdd97-b87f-41be-b498-b289c04a92e4', 'hi', 'sweets-bakery', NULL, 4, NULL),
	('a3e64594-625e-41ac-90cd-33f6d5cfa012', NULL, 'owner@example.com', '$argon2id$v=19$m=19456,t=2,p=1$DSwMgYkQXldgOhnzGxrZGg$evlvT957WZtnnVY0NNTCRZhBm6Fs5Ckr58iLALRPLHs', '2025-01-01 05:23:50.875+00', '8db3e6df-bd6d-4fe6-a890-26f79e498744', 'en', NULL, '2025-02-01 00:00:00+00', 1, NULL);


SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);


SELECT pg_catalog.setval('graphile_worker.job_queues_id_seq', 1, false);


SELECT pg_catalog.setval('graphile_worker.jobs_id_seq1', 1, false);


SELECT pg_catalog.setval('graphile_worker.tasks_id_seq', 1, false);


SELECT pg_catalog.setval('public.credit_ledger_sequence_seq', 2, true);


ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_pkey1 PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_job_queues
    ADD CONSTRAINT job_queues_queue_name_key UNIQUE (queue_name);


ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_key_key1 UNIQUE (key);


ALTER TABLE ONLY graphile_worker._private_jobs
    ADD CONSTRAINT jobs_pkey1 PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_known_crontabs
    ADD CONSTRAINT known_crontabs_pkey PRIMARY KEY (identifier);


ALTER TABLE ONLY graphile_worker.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);


ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_identifier_key UNIQUE (identifier);


ALTER TABLE ONLY graphile_worker._private_tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.applied_writes
    ADD CONSTRAINT applied_writes_user_id_record_id_idempotency_key_pk PRIMARY KEY (user_id, record_id, idempotency_key);


ALTER TABLE ONLY public.brand_kits
    ADD CONSTRAINT brand_kits_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.catalog_versions
    ADD CONSTRAINT catalog_versions_pkey PRIMARY KEY (version);


ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.designs
    ADD CONSTRAINT designs_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.occasion_dates
    ADD CONSTRAINT occasion_dates_occasion_id_date_pk PRIMARY KEY (occasion_id, date);


ALTER TABLE ONLY public.occasions
    ADD CONSTRAINT occasions_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT "purchases_storeTransactionId_unique" UNIQUE (store_transaction_id);


ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);


ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (recipient_hash);


ALTER TABLE ONLY public.template_unlocks
    ADD CONSTRAINT template_unlocks_pkey PRIMARY KEY (design_id);


ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_pkey PRIMARY KEY (id);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);


ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);


CREATE INDEX jobs_main_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id, job_queue_id) WHERE (is_available = true);


CREATE INDEX jobs_no_queue_index ON graphile_worker._private_jobs USING btree (priority, run_at) INCLUDE (id, task_id) WHERE ((is_available = true) AND (job_queue_id IS NULL));


CREATE INDEX applied_writes_created_at_index ON public.applied_writes USING btree (created_at);


CREATE INDEX brand_kits_user_id_index ON public.brand_kits USING btree (user_id);


CREATE UNIQUE INDEX credit_ledger_idempotency_index ON public.credit_ledger USING btree (user_id, reason, ref_id, COALESCE(refunded_reason, ''::text));


CREATE INDEX credit_ledger_user_id_sequence_index ON public.credit_ledger USING btree (user_id, sequence);


CREATE INDEX designs_brand_kit_id_index ON public.designs USING btree (brand_kit_id);


CREATE INDEX designs_user_id_change_sequence_id_index ON public.designs USING btree (user_id, change_sequence, id);


CREATE INDEX media_user_id_index ON public.media USING btree (user_id);


CREATE INDEX purchases_user_id_index ON public.purchases USING btree (user_id);


CREATE INDEX refresh_tokens_session_id_index ON public.refresh_tokens USING btree (session_id);


CREATE INDEX sessions_expires_at_index ON public.sessions USING btree (expires_at);


CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);


CREATE INDEX template_counts_language_aspect_category_id_index ON public.template_counts USING btree (language, aspect, category_id);


CREATE UNIQUE INDEX template_unlocks_user_id_idempotency_key_index ON public.template_unlocks USING btree (user_id, idempotency_key);


CREATE INDEX templates_category_id_sort_key_index ON public.templates USING btree (category_id, sort_key);


CREATE INDEX templates_content_type_sort_key_index ON public.templates USING btree (content_type, sort_key);


CREATE INDEX templates_message_id_sort_key_index ON public.templates USING btree (message_id, sort_key);


CREATE INDEX templates_occasion_id_sort_key_index ON public.templates USING btree (occasion_id, sort_key);


CREATE UNIQUE INDEX templates_sort_key_index ON public.templates USING btree (sort_key);


ALTER TABLE ONLY public.applied_writes
    ADD CONSTRAINT applied_writes_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.brand_kits
    ADD CONSTRAINT brand_kits_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.credit_ledger
    ADD CONSTRAINT credit_ledger_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.designs
    ADD CONSTRAINT designs_brand_kit_id_brand_kits_id_fk FOREIGN KEY (brand_kit_id) REFERENCES public.brand_kits(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.designs
    ADD CONSTRAINT designs_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.occasion_dates
    ADD CONSTRAINT occasion_dates_occasion_id_occasions_id_fk FOREIGN KEY (occasion_id) REFERENCES public.occasions(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;


ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.template_unlocks
    ADD CONSTRAINT template_unlocks_design_id_designs_id_fk FOREIGN KEY (design_id) REFERENCES public.designs(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.template_unlocks
    ADD CONSTRAINT template_unlocks_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;


ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_category_id_categories_id_fk FOREIGN KEY (category_id) REFERENCES public.categories(id);


ALTER TABLE ONLY public.templates
    ADD CONSTRAINT templates_occasion_id_occasions_id_fk FOREIGN KEY (occasion_id) REFERENCES public.occasions(id);


ALTER TABLE graphile_worker._private_job_queues ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_jobs ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_known_crontabs ENABLE ROW LEVEL SECURITY;

ALTER TABLE graphile_worker._private_tasks ENABLE ROW LEVEL SECURITY;

