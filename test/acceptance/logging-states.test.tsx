import { screen } from 'expo-router/testing-library';
import { SAMPLE_PHOTO_URI } from '../../dev/fakes/photo-source';
import { RequestError } from '../../services/http/request-error';
import {
  advanceTime,
  expectText,
  listSavedMeals,
  renderLogTab,
  saveOnlyMeal,
  SUBMIT_INPUT,
} from '../support/capture';
import { renderApp } from '../support/render-app';

const OFFLINE = { conditions: { networkMode: 'offline' } };
const SPOKEN_TEXT = 'two eggs, a slice of toast, half an avocado';

describe('photos', () => {
  test('nothing is uploaded until the notice is accepted', async () => {
    const app = await renderApp({ initialUrl: '/log' });
    const recognizePhoto = jest.spyOn(app.services.recognizer, 'recognizePhoto');
    await app.pressControl('Camera');
    await expectText('Before your first photo');
    expect(recognizePhoto).not.toHaveBeenCalled();
    await app.pressControl('Continue');
    expect(recognizePhoto).toHaveBeenCalledTimes(1);
  });

  test('the notice is shown only once', async () => {
    const app = await renderApp({ initialUrl: '/log' });
    await app.pressControl('Camera');
    await app.pressControl('Continue');
    await app.pressControl('Save meal');
    await app.pressControl('Log meal');
    await app.pressControl('Photo library');
    expect(app.getPathname()).toBe('/meal/review');
  });

  test('Cancel aborts the upload and deletes the temporary photo', async () => {
    const app = await renderLogTab({ conditions: { networkMode: 'timeout' } });
    const recognizePhoto = jest.spyOn(app.services.recognizer, 'recognizePhoto');
    const deleteTemporaryFile = jest.spyOn(app.services.photoStore, 'deleteTemporaryFile');
    await app.pressControl('Camera');
    await app.pressControl('Cancel');
    expect(recognizePhoto.mock.lastCall[1].aborted).toBe(true);
    expect(deleteTemporaryFile).toHaveBeenCalledWith(SAMPLE_PHOTO_URI);
    expect(app.getPathname()).toBe('/log');
  });

  test('the temporary photo lasts until the meal is saved', async () => {
    const app = await renderLogTab();
    const deleteTemporaryFile = jest.spyOn(app.services.photoStore, 'deleteTemporaryFile');
    await app.pressControl('Camera');
    expect(deleteTemporaryFile).not.toHaveBeenCalled();
    await app.pressControl('Save meal');
    expect(deleteTemporaryFile).toHaveBeenCalledWith(SAMPLE_PHOTO_URI);
  });

  test('a temporary photo that cannot be deleted does not fail the save', async () => {
    const app = await renderLogTab();
    jest.spyOn(app.services.photoStore, 'deleteTemporaryFile').mockRejectedValue(new Error('file is locked'));
    await app.pressControl('Camera');
    await app.pressControl('Save meal');
    await expectText('Lunch saved');
  });

  test('closing the picker returns to the chooser', async () => {
    const app = await renderLogTab();
    jest.spyOn(app.services.photoSource, 'selectPhoto').mockResolvedValue(null);
    await app.pressControl('Photo library');
    expect(app.getPathname()).toBe('/log');
  });

  test('capture continues after the camera is allowed in system settings', async () => {
    const app = await renderLogTab({ conditions: { isPermissionDenied: true } });
    await app.pressControl('Camera');
    await app.setConditions({ isPermissionDenied: false });
    await app.resumeAt(app.services.clock.getNow());
    expect(app.getPathname()).toBe('/meal/review');
  });

  test('a backend without a model offers the queued draft', async () => {
    const app = await renderLogTab();
    const error = new RequestError('notConfigured', 'OLLAMA_MODEL is not set');
    jest.spyOn(app.services.recognizer, 'recognizePhoto').mockRejectedValue(error);
    await app.pressControl('Camera');
    await expectText('Photo recognition is not set up');
    expect(await app.findControl('Save for later')).toBeEnabled();
  });

  test('a photo without food does not open Meal Review', async () => {
    const app = await renderLogTab();
    jest.spyOn(app.services.recognizer, 'recognizePhoto').mockResolvedValue([]);
    await app.pressControl('Camera');
    await expectText('No food found');
  });
});

describe('voice', () => {
  test('one tap starts a live transcript and another completes it after the typed text', async () => {
    const app = await renderLogTab();
    await app.pressControl('Voice');
    await app.enterText('What you ate', 'Tea,');
    await app.pressControl('Start recording');
    await advanceTime(app, 400);
    expect(screen.getByLabelText('What you ate')).toHaveDisplayValue('Tea, two eggs,');
    await app.pressControl('Stop recording');
    expect(screen.getByLabelText('What you ate')).toHaveDisplayValue(`Tea, ${SPOKEN_TEXT}`);
  });

  test('the microphone stays closed when the hold ends before the permission is granted', async () => {
    const app = await renderLogTab();
    const { speechRecognizer } = app.services;
    const startSession = jest.spyOn(speechRecognizer, 'startSession');
    speechRecognizer.requestPermission = () => new Promise((resolve) => setTimeout(resolve, 2000, true));
    await app.pressControl('Voice');
    await app.longPressControl('Start recording');
    await advanceTime(app, 2000);
    expect(startSession).not.toHaveBeenCalled();
  });

  test('network speech cannot start until it is allowed', async () => {
    const app = await renderLogTab();
    app.services.speechRecognizer.findEngine = async () => ({ locale: 'en-GB', isOnDevice: false });
    await app.pressControl('Voice');
    await expectText('Use your phone’s speech service?');
    expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
    await app.pressControl('Allow');
    expect(await app.findControl('Start recording')).toBeEnabled();
  });

  test('an offline description of several foods is split, not matched to one of them', async () => {
    const app = await renderLogTab(OFFLINE);
    await app.pressControl('Voice');
    await app.enterText('What you ate', 'rice with garlic');
    await app.pressControl('Review meal');
    expect(screen.queryByRole('button', { name: /^Match rice with garlic to/ })).toBeNull();
    await app.pressControl(/^Match food for/);
    await app.pressControl('Add 2 items');
    expect(await app.findControl('Edit Garlic')).toBeOnTheScreen();
  });

  test('Cancel returns to the typed text', async () => {
    const app = await renderLogTab({ conditions: { networkMode: 'timeout' } });
    await SUBMIT_INPUT.voice(app);
    await app.pressControl('Cancel');
    expect(screen.getByLabelText('What you ate')).toHaveDisplayValue('banana, carrot');
  });
});

describe('recipes', () => {
  test('a link that is not http or https is refused beside the field', async () => {
    const app = await renderLogTab();
    await app.pressControl('Recipe URL');
    await app.enterText('Link to the recipe', 'ftp://recipes.example/pasta');
    await app.pressControl('Get recipe');
    await expectText('Use a link that starts with http or https');
  });

  test('a yield in cups leaves the servings for the user to enter', async () => {
    const recipe = { ingredients: ['2 cups milk'], servings: null, yieldText: '2 1/2 cups' };
    const app = await renderLogTab({ services: { recipeImporter: { importRecipe: async () => recipe } } });
    await SUBMIT_INPUT.url(app);
    await expectText(/The page says “2 1\/2 cups”/);
    await app.pressControl('Review meal');
    await expectText('Enter a number from 0.1 to 500');
  });
});

describe('the queue', () => {
  async function renderQueuedMeal(method) {
    const app = await renderLogTab(OFFLINE);
    await SUBMIT_INPUT[method](app);
    if (method === 'camera') await app.pressControl('Take a photo for later');
    else if (method !== 'voice') await app.pressControl('Save for later');
    await app.enterText('Notes', 'On the train');
    return { app, queuedMeal: await saveOnlyMeal(app) };
  }

  test('Today offers a queued meal only when online, also after a restart', async () => {
    const { app } = await renderQueuedMeal('barcode');
    await app.restartApp();
    expect(screen.queryByText('Lunch is ready to finish')).toBeNull();
    await app.setConditions({ networkMode: 'online' });
    await expectText('Lunch is ready to finish');
  });

  test.each([
    ['camera', 4],
    ['barcode', 1],
    ['voice', 2],
    ['url', 5],
  ])('a meal queued by %s is finished with its id, time and notes', async (method, itemCount) => {
    const { app, queuedMeal } = await renderQueuedMeal(method);
    await app.setConditions({ networkMode: 'online' });
    await app.pressControl('Finish meal');
    if (method === 'url') await app.pressControl('Review meal');
    const meal = await saveOnlyMeal(app);
    expect(meal).toMatchObject({
      id: queuedMeal.id,
      eatenAt: queuedMeal.eatenAt,
      notes: 'On the train',
      queuedInput: null,
    });
    expect(meal.items).toHaveLength(itemCount);
    expect(meal.items[0].food).not.toBeNull();
  });

  test('the saved meal is unchanged until Meal Review is saved', async () => {
    const { app, queuedMeal } = await renderQueuedMeal('voice');
    await app.setConditions({ networkMode: 'online' });
    await app.pressControl('Finish meal');
    expect(app.getPathname()).toBe('/meal/review');
    expect(await listSavedMeals(app)).toEqual([queuedMeal]);
  });

  test('a queued photo is deleted when its meal is finished', async () => {
    const { app, queuedMeal } = await renderQueuedMeal('camera');
    expect(await app.services.photoStore.listPaths()).toEqual([queuedMeal.photoPath]);
    await app.setConditions({ networkMode: 'online' });
    await app.pressControl('Finish meal');
    await app.pressControl('Save meal');
    expect(await app.services.photoStore.listPaths()).toEqual([]);
  });

  test('a photo queued before the upload notice is not uploaded without it', async () => {
    const app = await renderApp({ initialUrl: '/log', ...OFFLINE });
    const recognizePhoto = jest.spyOn(app.services.recognizer, 'recognizePhoto');
    await app.pressControl('Camera');
    await app.pressControl('Take a photo for later');
    await app.pressControl('Save meal');
    await app.setConditions({ networkMode: 'online' });
    await app.pressControl('Finish meal');
    await expectText('Before your first photo');
    expect(recognizePhoto).not.toHaveBeenCalled();
  });

  test('leaving a meal as it is keeps its items and deletes the queued photo', async () => {
    const { app, queuedMeal } = await renderQueuedMeal('camera');
    await app.setConditions({ networkMode: 'online' });
    await app.pressControl('Leave as it is');
    await app.answerAlert('Leave as it is');
    expect(await listSavedMeals(app)).toEqual([{ ...queuedMeal, queuedInput: null, photoPath: null }]);
    expect(await app.services.photoStore.listPaths()).toEqual([]);
  });
});
