export const SWELLING_ARTICLE = {
  body: `Swelling and bruising are common after a knee replacement. They often increase through the day and can take several months to settle.

# What helps
- Rest with your foot higher than your hip, with pillows under your calf and heel.
- Move your ankles up and down ten times every hour.
- Take short, frequent walks instead of one long one.

# Using an ice pack
1. Wrap the pack in a thin towel. Never put ice straight on your skin.
2. Hold it on your knee for up to 20 minutes, keeping the dressing dry.
3. Wait at least two hours before using it again.

# When to get help
Call your care team today if your calf is painful, hot or more swollen than before, or if your wound leaks.

Call 999 if you have chest pain or are suddenly short of breath.`,
  kind: 'article',
  title: 'Managing swelling after your operation',
};

export const SLEEP_ARTICLE = {
  body: `Broken sleep is common in the first six weeks. It usually improves as your knee becomes more comfortable.

# Before bed
- Take your pain relief as prescribed, about an hour before you lie down.
- Finish your exercises by early evening.
- Leave a light on, and keep your crutches within reach.

# Finding a position
On your back, keep the leg straight, with no pillow under the knee. On your side, put a pillow between your knees.`,
  kind: 'article',
  title: 'Sleeping better while you recover',
};

export const BLOOD_PRESSURE_ARTICLE = {
  body: `Measure at the same times each day, so that your team can compare your readings.

# Step by step
1. Sit quietly for five minutes with your feet flat on the floor.
2. Put the cuff on your bare upper arm and rest the arm on a table.
3. Stay still and do not talk while the cuff inflates.
4. Add both numbers to Nearwell straight away.`,
  kind: 'article',
  title: 'Taking your blood pressure at home',
};

export const EXERCISE_VIDEO = {
  body: 'Heel slides, straight leg raises and seated knee bends. Repeat each one ten times, and stop if you feel a sharp pain.',
  fileUrl: 'https://example.org/videos/knee-exercises.mp4',
  kind: 'video',
  title: 'Knee exercises for weeks 2 to 6',
};

export const STAIRS_LEAFLET = {
  paragraphs: [
    'Hold the handrail with one hand and both crutches in the other. Take one step at a time.',
    'Going up: step up with your stronger leg, then your operated leg, then the crutch.',
    'Going down: put the crutch on the step below, then your operated leg, then your stronger leg.',
    'Have someone with you until you feel steady.',
  ],
  title: 'Using stairs with crutches',
};
